import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/look';
import { stylesFor } from '../../theme/useLook';
import { IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { Backdrop } from './Backdrop';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row, Stack } from './Stack';

interface Props extends PageBodyProps {
  title: string;
  subtitle?: string;
  /** At the right of the title. */
  action?: ReactNode;
}

// The title never scrolls away, so at the largest text it must leave room for the page.
const MAX_TITLE_SCALE = 1.3;

function Titles(props: Pick<Props, 'title' | 'subtitle'> & { variant: 'title' | 'heading' }) {
  const fixed = { maxFontSizeMultiplier: MAX_TITLE_SCALE };
  return (
    <Stack grow gap="none">
      <Text role="heading" aria-level={1} variant={props.variant} {...fixed}>
        {props.title}
      </Text>
      {!!props.subtitle && (
        <Text variant="detail" tone="muted" numberOfLines={1} {...fixed}>
          {props.subtitle}
        </Text>
      )}
    </Stack>
  );
}

/** One of the pages on the tab bar. */
export function TabPage({ title, subtitle, action, ...body }: Props) {
  const styles = useStyles();
  return (
    <Backdrop>
      <Row style={styles.tabHead}>
        <Titles variant="title" title={title} subtitle={subtitle} />
        {action}
      </Row>
      <PageBody {...body} />
    </Backdrop>
  );
}

/** A page opened from another. A form is left by ✕, anything else by an arrow. */
export function Page({ title, subtitle, action, isForm, ...body }: Props & { isForm?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      <Row gap="xs" style={styles.topBar}>
        <IconButton
          icon={isForm ? X : ChevronLeft}
          label={isForm ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
        <Titles variant="heading" title={title} subtitle={subtitle} />
        {action}
      </Row>
      <Divider />
      <PageBody {...body} />
      <View style={{ height: bottom }} />
    </Backdrop>
  );
}

const useStyles = stylesFor(() => ({
  tabHead: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  topBar: {
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
}));
