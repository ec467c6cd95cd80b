import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { Backdrop } from '../../../components/layout/Backdrop';
import { Row } from '../../../components/layout/Stack';
import { onBackKey } from '../../../device/backKey';
import { space } from '../../../theme/look';

interface Props {
  title: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Covers the editor for as long as it is rendered, leaving the form as it is underneath. */
export function FullScreen({ title, actions, onClose, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => onBackKey(onClose), [onClose]);
  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <Backdrop>
          <Row gap="xs" style={{ paddingVertical: space.sm, paddingHorizontal: space.xs }}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              maxFontSizeMultiplier={1.3}
              style={{ flex: 1 }}
            >
              {title}
            </Text>
            {actions}
          </Row>
          <View style={{ flex: 1, overflow: 'hidden', marginBottom: bottom }}>{children}</View>
        </Backdrop>
      </View>
    </Portal>
  );
}
