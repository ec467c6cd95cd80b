import { PAYMENT_METHODS } from '@tillnote/core/records';
import type { AiContext, Draft } from '@tillnote/core/wire/ai';
import { amountOf } from './amount';
import { categoryOf } from './category';
import { clausesOf } from './clauses';
import { withCorrections } from './corrections';
import { type Direction, directionOf } from './direction';
import { noteOf } from './note';
import { has, is, type Part, type SaidDate, says } from './part';
import { withRoles } from './roles';
import { partsOf } from './scan';
import { sentenceOf } from './sentence';

/** A clause, with what it takes from the others. */
interface Entry {
  clause: Part[];
  /** The clause that says what it was for. In "tips 20 today and 15 yesterday", the first. */
  subject: Part[];
  direction: Direction;
  date: SaidDate | undefined;
}

/** The day on which a clause happened. "Bought flour for Saturday" does not say. */
function dateOf(clause: Part[]): SaidDate | undefined {
  const isPurpose = (index: number) =>
    clause[index - 1]?.word === 'for' && (has(clause, 'buy', 'pay') || says(clause, 'deposit'));
  return clause.find((part, index) => part.date && !isPurpose(index))?.date;
}

function entriesOf(clauses: Part[][], context: AiContext): Entry[] {
  const last = clauses.at(-1) ?? [];
  const closingDate = is(last.at(-1), 'date') ? dateOf(last) : undefined;
  const entries: Entry[] = [];
  for (const clause of clauses) {
    const previous = entries.at(-1);
    // "Took 240 and milk 30" is no list of things taken.
    const isList = previous && (has(previous.subject, 'thing') || !has(clause, 'thing'));
    const direction = directionOf(clause, context, isList ? previous.direction : undefined);
    const continues = previous?.direction === direction && !has(clause, 'thing');
    const date = dateOf(clause) ?? previous?.date ?? closingDate;
    entries.push({ clause, subject: continues ? previous.subject : clause, direction, date });
  }
  return entries;
}

function draftOf({ clause, subject, direction, date }: Entry, context: AiContext): Draft {
  const category = categoryOf(subject, direction, context);
  const amount = amountOf(clause, category.builtInName ?? '', context);
  const day = date ? date.day : context.today;
  const otherDays = clause.flatMap((part) => part.date?.day ?? []).filter((each) => each !== day);
  const doubts = {
    type: !direction.isSure,
    amount:
      amount.amountChoices.length > 0 ||
      amount.foreignCurrency ||
      has(clause, 'aside', 'afterAside'),
    category: !category.sure,
    date: date && (!date.day || date.isVague),
  };
  return {
    type: direction.type,
    ...amount,
    category: category.name,
    date: day,
    dateChoices: [...new Set(otherDays)],
    note: noteOf(subject, dateOf(subject)),
    paymentMethod: PAYMENT_METHODS.find((method) => has(clause, method)) ?? null,
    unsure: (['type', 'amount', 'category', 'date'] as const).filter((field) => doubts[field]),
  };
}

/** One draft for each entry in a sentence. With no amount in it, that is one draft with a blank. */
export function readSentence(text: string, context: AiContext): Draft[] {
  const said = withRoles(partsOf(sentenceOf(text, context)), context.currency);
  // A correction gives numbers new neighbours, and so perhaps new roles.
  const meant = withRoles(withCorrections(said), context.currency);
  return entriesOf(clausesOf(meant), context).map((entry) => draftOf(entry, context));
}
