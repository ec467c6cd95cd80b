import { type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { radius, space } from '../../theme/look';
import { stylesFor } from '../../theme/useLook';
import { Overlay, OverlayTitle } from './Overlay';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered, and centred in the room that the keyboard leaves. */
export function Dialog({ title, onClose, children }: Props) {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(({ height }) => height);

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
          <Overlay title={title} onClose={onClose} style={styles.content}>
            <OverlayTitle title={title} />
            {children}
          </Overlay>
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
  content: { padding: space.section, gap: space.md },
}));
