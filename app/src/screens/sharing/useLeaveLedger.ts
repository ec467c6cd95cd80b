import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { useRuntime } from '../../context/runtime';
import { useTask } from '../../hooks/useTask';
import { leaveLedger } from '../../services/sharing/leaveLedger';
import type { Ledger } from '../../storage/schema';

export function useLeaveLedger() {
  const runtime = useRuntime();
  return useTask(async ({ id, name }: Ledger) => {
    const agreed = await confirm({
      title: `Leave ${name}?`,
      message:
        'It goes from this device, and the owner keeps all that you sent. Anything that cannot be sent now stays on Home as a list.',
      yes: 'Leave ledger',
      danger: true,
    });
    if (!agreed) return;
    await leaveLedger(runtime, id);
    toast(`You have left ${name}`);
  }).run;
}
