import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/forms/TextField';
import { Stack } from '../../components/layout/Stack';
import { Dialog } from '../../components/overlays/Dialog';
import { useRuntime } from '../../context/runtime';
import { useTask } from '../../hooks/useTask';
import { setCategoryTaxRate } from '../../storage/categories';
import { setLedgerTaxRate } from '../../storage/salesTax';
import type { Category, Ledger } from '../../storage/schema';
import { rateText, readRate } from './rate.model';

interface Props {
  ledger: Ledger;
  /** Without one, the rate is the ledger's own. */
  category?: Category;
  onClose(): void;
}

export function RateDialog({ ledger, category, onClose }: Props) {
  const { database, locale } = useRuntime();
  const { taxRate } = category ?? ledger;
  const [typed, setTyped] = useState(taxRate === null ? '' : rateText(taxRate, locale));

  const save = useTask(
    async (text: string | null) => {
      const rate = text === null ? null : readRate(text);
      await database.write((tx) =>
        category ? setCategoryTaxRate(tx, category, rate) : setLedgerTaxRate(tx, ledger.id, rate),
      );
      onClose();
    },
    { inline: true },
  );

  return (
    <Dialog title={category ? `Rate for ${category.name}` : 'Usual rate'} onClose={onClose}>
      <TextField
        label="Rate"
        hint="For new entries. Past ones keep their tax."
        error={save.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => save.run(typed)}
        after={<Text tone="muted">%</Text>}
        inputMode="decimal"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Stack gap="sm">
        <Button label="Save" busy={save.busy} onPress={() => save.run(typed)} />
        {category && taxRate !== null && (
          <Button kind="soft" label="Use the usual rate" onPress={() => save.run(null)} />
        )}
        <Button kind="neutral" label="Cancel" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
