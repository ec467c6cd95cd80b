import Store from 'lucide-react-native/icons/store';
import { ChoiceRow } from '../../components/common/MenuRow';
import { Stack } from '../../components/layout/Stack';
import type { Ledger } from '../../storage/schema';
import { describeLedger } from './ledgers.view';

interface Props {
  ledgers: Ledger[];
  chosenId: string;
  onChoose(ledger: Ledger): void;
}

export function LedgerChoices({ ledgers, chosenId, onChoose }: Props) {
  return (
    <Stack role="radiogroup" aria-label="Ledgers" gap="sm">
      {ledgers.map((ledger) => (
        <ChoiceRow
          key={ledger.id}
          icon={Store}
          title={ledger.name}
          detail={describeLedger(ledger)}
          chosen={ledger.id === chosenId}
          onPress={() => onChoose(ledger)}
        />
      ))}
    </Stack>
  );
}
