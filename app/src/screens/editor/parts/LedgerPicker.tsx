import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Icon } from '../../../components/common/Icon';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { useInputStyles } from '../../../components/forms/Field';
import { Sheet } from '../../../components/overlays/Sheet';
import { useLedgers } from '../../../context/ledgers';
import type { Ledger } from '../../../storage/schema';
import { LedgerChoices } from '../../ledgers/LedgerChoices';

interface Props {
  ledger: Ledger;
  onChoose(ledger: Ledger): void;
}

/** Shows only when there is another ledger to save into. */
export function LedgerPicker({ ledger, onChoose }: Props) {
  const styles = useInputStyles();
  const [isOpen, setOpen] = useState(false);
  const ledgers = useLedgers().filter(({ readOnly }) => !readOnly);
  if (ledgers.every(({ id }) => id === ledger.id)) return null;

  function choose(next: Ledger) {
    setOpen(false);
    onChoose(next);
  }

  return (
    <>
      <Tap aria-label={`Ledger: ${ledger.name}`} onPress={() => setOpen(true)} style={styles.box}>
        <Icon icon={Store} tone="accent" size={18} />
        <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
          {ledger.name}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Tap>
      {isOpen && (
        <Sheet title="Save to which ledger?" onClose={() => setOpen(false)}>
          <LedgerChoices ledgers={ledgers} chosenId={ledger.id} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
