import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearToastUnlessFailed } from '../overlays/toast';
import { Backdrop } from './Backdrop';
import { PageBody, type PageBodyProps } from './PageBody';
import { TabHead, TopBar, type Heading } from './TopBar';

type Props = Heading & PageBodyProps;

/** One of the pages on the tab bar. */
export function TabPage({ title, subtitle, action, ...body }: Props) {
  return (
    <Backdrop>
      <TabHead {...{ title, subtitle, action }} />
      <PageBody {...body} />
    </Backdrop>
  );
}

/** A page opened from another. */
export function Page({ title, subtitle, action, isForm, ...body }: Props & { isForm?: boolean }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  useEffect(clearToastUnlessFailed, []);
  return (
    <Backdrop>
      <TopBar {...{ title, subtitle, action, isForm }} onLeave={navigation.goBack} />
      <PageBody {...body} />
      <View style={{ height: bottom }} />
    </Backdrop>
  );
}
