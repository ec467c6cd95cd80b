import type { MoneyStyle } from '@tillnote/core/money/format';
import { Refusal } from '@tillnote/core/refusal';
import { useState } from 'react';
import { clearToast, toast } from '../../components/overlays/toast';
import { useRuntime } from '../../context/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTask } from '../../hooks/useTask';
import { closeDay } from '../../services/closeDay/closeDay';
import type { TillDay } from '../../services/closeDay/tillDay';
import { readCount, startingTexts, type CountField, type CountTexts } from './count.model';

/** What was typed outlasts a change of day, and a late entry that has to be asked about. */
export function useCountForm(till: TillDay, money: MoneyStyle, reread: () => Promise<unknown>) {
  const runtime = useRuntime();
  const [typed, setTyped] = useState<Partial<CountTexts>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [recountedDay, setRecountedDay] = useState<string | null>(null);
  const hasTyped = Object.keys(typed).length > 0;
  useLeaveGuard(hasTyped);

  const texts = { ...startingTexts(till, money), ...typed };
  const { count, errors } = readCount(texts, money);

  function clear() {
    setTyped({});
    setShowsErrors(false);
    setRecountedDay(null);
  }

  const save = useTask(async () => {
    setShowsErrors(true);
    // The field may have been scrolled out of sight.
    const [problem] = Object.values(errors);
    if (problem) throw new Refusal(problem);

    await closeDay(runtime, till, count);
    if (till.booking) toast('The over or short in your books now follows this count.');
    else clearToast();
    // The figures stay in their fields until the result is there to take their place.
    await reread();
    clear();
  });

  return {
    figures: { ...count, ...till.cash },
    errors,
    save,
    clear,
    isRecounting: hasTyped || recountedDay === till.date,
    recount: () => setRecountedDay(till.date),
    field: (field: CountField) => ({
      money,
      value: texts[field],
      error: showsErrors ? errors[field] : undefined,
      onChangeText: (text: string) => setTyped((before) => ({ ...before, [field]: text })),
    }),
  };
}

export type CountForm = ReturnType<typeof useCountForm>;
