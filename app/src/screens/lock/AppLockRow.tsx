import { Refusal } from '@tillnote/core/refusal';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { SwitchRow } from '../../components/common/MenuRow';
import { askToUnlock, hasScreenLock } from '../../device/unlock';
import { useTask } from '../../hooks/useTask';
import { usePreferences } from '../../theme/preferences';

export function AppLockRow() {
  const isOn = usePreferences(({ appLock }) => appLock);
  const change = useTask(async (appLock: boolean) => {
    if (appLock && !(await hasScreenLock())) {
      throw new Refusal("Set a fingerprint, face or passcode in the phone's settings first.");
    }
    if (await askToUnlock()) usePreferences.setState({ appLock });
  });
  return (
    <SwitchRow
      icon={FingerprintPattern}
      title="App lock"
      detail="Open with your fingerprint, face or passcode"
      isOn={isOn}
      onChange={change.run}
    />
  );
}
