import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '../layout/Backdrop';
import { TopBar, type Heading } from '../layout/TopBar';
import { Overlay } from './Overlay';

interface Props extends Heading {
  onClose(): void;
  children: ReactNode;
}

/** Covers the page for as long as it is rendered, leaving a form as it is underneath. */
export function FullScreen({ onClose, children, ...heading }: Props) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Overlay title={heading.title} onClose={onClose} style={StyleSheet.absoluteFill}>
        <Backdrop>
          <TopBar isForm {...heading} onLeave={onClose} />
          <View style={{ flex: 1, overflow: 'hidden', marginBottom: bottom }}>{children}</View>
        </Backdrop>
      </Overlay>
    </Portal>
  );
}
