import { PAYMENT_METHODS } from '@tillnote/core/records';
import type { AiContext, Draft } from '@tillnote/core/wire/ai';
import { pickCategory } from '../categories/pickCategory';
import { amountOf } from './amount';
import { clausesOf } from './clauses';
import { withCorrections } from './corrections';
import { type Direction, directionOf } from './direction';
import { noteOf } from './note';
import { has, is, type Part, textOf } from './part';
import { withRoles } from './roles';
import { partsOf } from './scan';
import { sentenceOf } from './sentence';

/** The day on which a clause happened. "Bought flour for Saturday" does not say. */
function saidDateOf(clause: Part[]) {
  const isPurpose = (index: number) =>
    clause[index - 1]?.word === 'for' && has(clause, 'buy', 'pay');
  return clause.find((part, index) => part.date && !isPurpose(index))?.date;
}

/** A clause with no day takes the one before it, or the one that ends the sentence. */
function dateOf(clauses: Part[][], index: number) {
  const last = clauses.at(-1) ?? [];
  const closing = is(last.at(-1), 'date') ? saidDateOf(last) : undefined;
  return (
    clauses
      .slice(0, index + 1)
      .map(saidDateOf)
      .findLast(Boolean) ?? closing
  );
}

function categoryOf(clause: Part[], { type, isStated }: Direction, { categories }: AiContext) {
  const picked = pickCategory(textOf(clause), type, categories);
  if (type === 'expense' || picked.sure) return picked;
  // Money that comes into a shop with no more said is a sale, or pay for work done.
  const usual = pickCategory(
    `${textOf(clause)}\n${has(clause, 'work') ? 'work' : 'sold'}`,
    type,
    categories,
  );
  return { name: usual.name, sure: isStated && !has(clause, 'thing') };
}

/** One draft for each entry in a sentence. With no amount in it, that is one draft with a blank. */
export function readSentence(text: string, context: AiContext): Draft[] {
  const parts = withRoles(partsOf(sentenceOf(text, context)), context.currency);
  const clauses = clausesOf(withCorrections(parts));

  let direction: Direction | undefined;
  let subject: Part[] = [];
  return clauses.map((clause, index) => {
    const previous = direction;
    direction = directionOf(clause, context.categories, previous);
    // In "tips 20 on Monday and 15 on Tuesday" the second entry is tips too.
    if (has(clause, 'thing') || direction !== previous) subject = clause;
    const { type } = direction;
    const category = categoryOf(subject, direction, context);
    const builtIn = context.categories.find(
      (each) => each.type === type && each.name === category.name,
    );
    const amount = amountOf(clause, builtIn?.builtInName ?? '', context);
    const date = dateOf(clauses, index);

    const doubts = {
      type: !direction.isSure,
      amount:
        amount.amountChoices.length > 0 || amount.foreignCurrency !== null || has(clause, 'aside'),
      category: !category.sure,
      date: date !== undefined && (!date.day || date.isVague),
    };
    return {
      type,
      ...amount,
      category: category.name,
      date: date ? (date.day ?? null) : context.today,
      dateChoices: [],
      note: noteOf(subject),
      paymentMethod: PAYMENT_METHODS.find((method) => has(clause, method)) ?? null,
      unsure: (['type', 'amount', 'category', 'date'] as const).filter((field) => doubts[field]),
    };
  });
}
