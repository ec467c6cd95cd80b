import { useState } from 'react';
import { useLedgers } from '../../context/ledgers';
import { useRuntime } from '../../context/runtime';
import { useCategoryBook } from '../../hooks/useCategoryBook';
import { useMoney } from '../../hooks/useMoney';
import { useTask } from '../../hooks/useTask';
import type { Ledger } from '../../storage/schema';
import { checkForm, type Problems } from './check.model';
import { readDestination, type Destination } from './destination.model';
import { inOtherCurrency, saysTheSame, withChanges, type EntryForm } from './form.model';
import type { Opening } from './opening.model';

/** What each group of fields is given. */
export interface FieldsProps {
  form: EntryForm;
  destination: Destination;
  problems: Problems;
  change(changes: Partial<EntryForm>): void;
}

export type Editor = ReturnType<typeof useEditor>;

/** The forms on screen: one, or several from one breath. Only the user changes them. */
export function useEditor(opening: Opening) {
  const runtime = useRuntime();
  const [first] = opening.forms;
  const [forms, setForms] = useState<EntryForm[]>(opening.forms);
  const [shownId, show] = useState(first.id);
  const [chosen, setChosen] = useState(opening.destination);
  const [showsProblems, setShowsProblems] = useState(false);

  const liveLedger = useLedgers().find(({ id }) => id === chosen.ledger.id);
  const ledger = liveLedger ?? chosen.ledger;
  const liveBook = useCategoryBook(ledger.id).data;
  const money = useMoney(ledger);
  const destination = { ...chosen, ledger, money, book: (liveLedger && liveBook) ?? chosen.book };
  const form = forms.find(({ id }) => id === shownId) ?? forms[0] ?? first;

  const switchLedger = useTask(async ({ id }: Ledger) => {
    const next = await readDestination(runtime, id);
    setForms((all) => all.map((each) => inOtherCurrency(each, money, next.money)));
    setChosen(next);
  });

  const isMoved = !!opening.original && opening.original.ledgerId !== ledger.id;
  return {
    opening,
    forms,
    form,
    destination,
    problems: showsProblems ? checkForm(form, destination).problems : {},
    isLedgerGone: !liveLedger,
    hasChanges: !!opening.capture || isMoved || !saysTheSame(form, first),
    change: (changes: Partial<EntryForm>) =>
      setForms((all) =>
        all.map((each) => (each.id === form.id ? withChanges(each, changes) : each)),
      ),
    drop: (id: string) => setForms((all) => all.filter((each) => each.id !== id)),
    show,
    showProblems(id: string) {
      show(id);
      setShowsProblems(true);
    },
    switchLedger: switchLedger.run,
  };
}
