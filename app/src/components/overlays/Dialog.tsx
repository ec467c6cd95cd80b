import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { onBackKey } from '../../device/backKey';
import { radius, space } from '../../theme/look';
import { stylesFor } from '../../theme/useLook';
import { Text } from '../common/Text';
import { Stack } from '../layout/Stack';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered, and centred in the room that the keyboard leaves. */
export function Dialog({ title, onClose, children }: Props) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  useEffect(() => onBackKey(onClose), [onClose]);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={{ padding: space.lg, paddingBottom: space.lg + keyboardHeight }}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack role="dialog" aria-modal aria-label={title} style={styles.content}>
            <Text role="heading" aria-level={2} variant="figure">
              {title}
            </Text>
            {children}
          </Stack>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = stylesFor((look) => ({
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: look.border,
    backgroundColor: look.card,
  },
  content: { padding: space.section },
}));
