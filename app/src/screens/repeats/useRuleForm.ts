import { formatMoney } from '@tillnote/core/money/format';
import { parseAmount } from '@tillnote/core/money/parse';
import { countOf } from '@tillnote/core/text';
import { useState } from 'react';
import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { useLedger } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMoney } from '../../hooks/useMoney';
import { useTask } from '../../hooks/useTask';
import { useToday } from '../../hooks/useToday';
import { saveRule, scheduleProblems, stopRule } from '../../services/repeats/repeats';
import { dueDays, startAfterEdit } from '../../services/repeats/schedule';
import type { CategoryBook } from '../../storage/categoryBook';
import type { RepeatRule } from '../../storage/schema';
import { describeCatchUp } from './repeats.view';
import { blankRule, fieldsOf, type RuleFields } from './ruleForm.model';

const STOP_QUESTION = {
  title: 'Stop repeating?',
  message: 'No more entries will be added. Those already in your books stay.',
  yes: 'Stop',
  danger: true,
};

export function useRuleForm(rule: RepeatRule | null, book: CategoryBook) {
  const runtime = useRuntime();
  const ledger = useLedger();
  const money = useMoney(ledger);
  const today = useToday();
  const [opening] = useState(() =>
    rule ? fieldsOf(rule, book, today, money) : blankRule(book, today),
  );
  const [fields, setFields] = useState(opening);
  const [triedToSave, setTriedToSave] = useState(false);
  const leave = useLeaveGuard(fields !== opening);

  const amount = parseAmount(fields.amount, money);
  const problems = scheduleProblems(fields, today, !!rule);

  function agreesToCatchUp(amountMinor: number) {
    const count = dueDays(fields, today).length;
    const entries = countOf(count, 'entry', 'entries');
    return (
      count <= 1 ||
      confirm({
        title: `Add ${entries} now?`,
        message: `They come to ${formatMoney(count * amountMinor, money)}. If you have already recorded these, start from a later day so that none counts twice.`,
        yes: `Add ${entries}`,
      })
    );
  }

  const save = useTask(async () => {
    setTriedToSave(true);
    // The field may have scrolled out of sight.
    if (!amount.ok) return toast(amount.message, { failed: true });
    if (!rule && !(await agreesToCatchUp(amount.amountMinor))) return;
    const input = { ...fields, note: fields.note.trim(), amountMinor: amount.amountMinor };
    const added = await saveRule(runtime, ledger.id, input);
    toast(added > 0 ? `Saved, and ${countOf(added, 'entry', 'entries')} added` : 'Saved');
    leave();
  });

  const stop = useTask(async () => {
    if (!(await confirm(STOP_QUESTION))) return;
    await stopRule(runtime, ledger.id, fields.id);
    leave();
  });

  return {
    fields,
    money,
    save,
    stop,
    isEdit: !!rule,
    schedule: rule ? { ...fields, startDate: startAfterEdit(rule, fields, today) } : fields,
    errors: { ...problems, amount: triedToSave && !amount.ok ? amount.message : undefined },
    catchUp: rule ? null : describeCatchUp(fields, today, money.locale),
    change: (changes: Partial<RuleFields>) => setFields((before) => ({ ...before, ...changes })),
  };
}

export type RuleForm = ReturnType<typeof useRuleForm>;
