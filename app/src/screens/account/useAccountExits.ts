import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { useLedgers } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useSignIn } from '../../hooks/useSignIn';
import { useTask } from '../../hooks/useTask';
import { deleteAccount, signOut } from '../../services/account/account';
import { forgetBackup } from '../../services/backup/cloud/enrolment';
import { stopSharing } from '../../services/sharing/stopSharing';
import { isOwn } from '../../storage/ledgers';

export function useAccountExits(uid?: string) {
  const runtime = useRuntime();
  const signIn = useSignIn();
  const shared = useLedgers().filter(
    (ledger) => ledger.shared && isOwn(ledger) && ledger.ownerUid === uid,
  );

  const leave = useTask(async () => {
    const agreed = await confirm({
      title: 'Sign out?',
      message:
        'Your books stay on this device. Sharing and cloud backup pause until you sign in again.',
      yes: 'Sign out',
    });
    if (agreed) await signOut(runtime);
  });

  const erase = useTask(async () => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        'Sharing stops, and everything that the server holds for you is erased, cloud backups too. Your books stay on this device, with all that staff have sent.',
      yes: 'Delete account',
      danger: true,
    });
    if (!agreed || !(await signIn('again'))) return;
    for (const { id } of shared) await stopSharing(runtime, id);
    await deleteAccount(runtime);
    await forgetBackup(runtime);
    toast('Account deleted. Your books are still here.');
  });

  return { leave, erase };
}
