import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { BackHandler, Modal, View } from 'react-native';
import { MessageCard } from '../../components/common/MessageCard';
import { Backdrop } from '../../components/layout/Backdrop';
import { PAGE_PADDING } from '../../components/layout/PageBody';
import { Stack } from '../../components/layout/Stack';
import { useAppLock } from './useAppLock';

/** Hides the app while it is locked. It stays mounted, so a half-typed entry is still there after. */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isHidden, unlock } = useAppLock();
  return (
    <>
      <View aria-hidden={isHidden} style={{ flex: 1, opacity: isHidden ? 0 : 1 }}>
        {children}
      </View>
      <Modal visible={isLocked} statusBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
        <Backdrop>
          <Stack grow style={[PAGE_PADDING, { justifyContent: 'center' }]}>
            <MessageCard
              icon={LockKeyhole}
              title="Tillnote is locked"
              message="Use your fingerprint, face or passcode to open your books."
              offer={{ label: 'Unlock', onPress: unlock }}
            />
          </Stack>
        </Backdrop>
      </Modal>
    </>
  );
}
