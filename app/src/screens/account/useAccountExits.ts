import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { useRuntime } from '../../context/runtime';
import { useSignIn } from '../../hooks/useSignIn';
import { useTask } from '../../hooks/useTask';
import { signOut } from '../../services/account/account';
import { deleteAccount } from '../../services/account/deleteAccount';

export function useAccountExits() {
  const runtime = useRuntime();
  const signIn = useSignIn();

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
    await deleteAccount(runtime);
    toast('Account deleted. Your books are still here.');
  });

  return { leave, erase };
}
