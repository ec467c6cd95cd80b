import { Refusal } from '@tillnote/core/refusal';
import { Button } from '../../components/common/Button';
import { toast } from '../../components/overlays/toast';
import { useRuntime } from '../../context/runtime';
import { useSignIn } from '../../hooks/useSignIn';
import { useTask } from '../../hooks/useTask';
import { useNavigator } from '../../navigation/routes';
import { refreshOwnPlan } from '../../services/plan/plan';

export function PurchaseButtons() {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const signIn = useSignIn();
  const { billing } = runtime;

  async function confirmWithServer() {
    const { isPro } = await refreshOwnPlan(runtime);
    if (!isPro) throw new Refusal('No Pro subscription was found for you.');
    toast('Pro is on');
    if (navigation.isFocused()) navigation.goBack();
  }

  const subscribe = useTask(async () => {
    if ((await billing?.purchase())?.isPro) await confirmWithServer();
  });

  // Pro that the store does not know of may have been granted to an email address.
  const restore = useTask(async () => {
    if ((await billing?.restore())?.isPro || (await signIn('purchases'))) await confirmWithServer();
  });

  return (
    <>
      {billing && <Button label="Subscribe" busy={subscribe.busy} onPress={subscribe.run} />}
      <Button kind="neutral" label="Restore purchases" busy={restore.busy} onPress={restore.run} />
    </>
  );
}
