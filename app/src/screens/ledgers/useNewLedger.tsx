import { PLANS } from '@tillnote/core/limits';
import { useState } from 'react';
import { toast } from '../../components/overlays/toast';
import { useLedger, useLedgers } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useStanding } from '../../hooks/useStanding';
import { useNavigator } from '../../navigation/routes';
import { createLedger, hasRoomForLedger } from '../../services/books/ledgers';
import { NameDialog } from '../shared/NameDialog';

/** Asks for a name, or opens the Paywall where the plan has no room for another ledger. */
export function useNewLedger() {
  const runtime = useRuntime();
  const navigation = useNavigator();
  const ledgers = useLedgers();
  const { currency } = useLedger();
  const isPro = !!useStanding()?.isPro;
  const [isNaming, setNaming] = useState(false);

  function start() {
    if (hasRoomForLedger(ledgers, isPro)) setNaming(true);
    else if (!isPro) navigation.navigate('Paywall', { reason: 'ledgers' });
    else
      toast(`Pro has room for ${PLANS.pro.ledgers} ledgers. Delete one first.`, { failed: true });
  }

  const dialog = isNaming && (
    <NameDialog
      title="New ledger"
      hint={`It starts in ${currency}. You can change that in Settings.`}
      onSave={(name) => createLedger(runtime, name, currency)}
      onClose={() => setNaming(false)}
    />
  );
  return { start, dialog };
}
