import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Whether the device has a fingerprint, face or passcode to ask for. A browser has none. */
export const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export async function askToUnlock(): Promise<boolean> {
  // Removing the phone's passcode takes the passcode, and must not shut the owner out for good.
  if (!(await hasScreenLock())) return true;
  return (await authenticateAsync({ promptMessage: 'Unlock Tillnote' })).success;
}
