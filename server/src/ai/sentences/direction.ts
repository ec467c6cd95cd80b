import type { EntryType } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import { rankCategories, WEIGHTS } from '../categories/pickCategory';
import { GLUE, has, is, type Part, PAYMENTS, textOf, until, VERBS } from './part';

type Categories = AiContext['categories'];

export interface Direction {
  type: EntryType;
  /** A verb said so, here or in the clause that this one continues. */
  isStated: boolean;
  isSure: boolean;
}

/** How strongly the things named point to each type. */
function leaningOf(parts: Part[], categories: Categories): Record<EntryType, number> {
  const ranked = rankCategories(textOf(parts.filter((part) => !is(part, 'get'))), categories);
  const best = (type: EntryType) => ranked.find(({ category }) => category.type === type)?.score;
  return { income: best('income') ?? 0, expense: best('expense') ?? 0 };
}

/** Who does what a verb says. In "rent paid" and "cakes sold" it is still the shop. */
function doerOf(earlier: Part[], categories: Categories): 'shop' | 'customer' | 'payee' {
  const subject = until(earlier.toReversed(), 'joiner', ...VERBS).reverse();
  if (has(subject, 'speaker') || !has(subject, 'thing')) return 'shop';
  if (has(subject, 'customer', 'label')) return 'customer';
  if (has(subject, 'payee')) return 'payee';
  const { income, expense } = leaningOf(subject, categories);
  return expense > income ? 'shop' : 'customer';
}

function typeOfVerb(clause: Part[], index: number, categories: Categories): EntryType | undefined {
  const verb = clause[index];
  const later = clause.slice(index + 1);
  const object = later.find((part) => !is(part, ...GLUE, 'date', 'total', ...PAYMENTS));
  if (is(verb, 'sell', 'earn')) return is(later[0], 'us') ? 'expense' : 'income';
  if (is(verb, 'cost')) return 'expense';
  if (!is(verb, ...VERBS, 'work')) return undefined;

  const doer = doerOf(clause.slice(0, index), categories);
  if (is(verb, 'buy', 'pay')) {
    const isByCustomer = later[0]?.word === 'by' && is(object, 'customer');
    return doer === 'customer' || isByCustomer || is(later[0], 'us') ? 'income' : 'expense';
  }
  if (is(verb, 'charge')) {
    const isPassive =
      is(clause[index - 1], 'get') || /^(was|were|been)$/.test(clause[index - 1]?.word ?? '');
    const isByOther = is(clause[index - 1], 'thing') && !/[,.]/.test(verb?.gap ?? '');
    const { income } = leaningOf(clause.slice(0, index), categories);
    return isPassive || (isByOther && !income) || is(later[0], 'us') ? 'expense' : 'income';
  }
  if (is(verb, 'get') && (is(object, 'price') || is(clause[index - 1], 'price'))) {
    return doer === 'payee' || is(clause[index - 1], 'customer') ? 'expense' : 'income';
  }
  if (is(verb, 'get') && is(clause[index - 1], 'customer')) return 'income';
  const isOurs = /^(the|our|my)$/.test(later[0]?.word ?? '') && !has(later, 'customer');
  const isFirst = !has(clause.slice(0, index), 'thing', 'price');
  return is(verb, 'work') && isFirst && !isOurs ? 'income' : undefined;
}

/** A refund goes to a customer, and comes from anyone else. */
function typeOfRefund(clause: Part[]): EntryType | undefined {
  if (!has(clause, 'refund')) return undefined;
  if (has(clause, 'us')) return 'income';
  if (has(clause, 'customer')) return 'expense';
  const isReceived = has(clause, 'get', 'payee') || clause.some(({ word }) => word === 'from');
  return isReceived ? 'income' : undefined;
}

function statedType(clause: Part[], categories: Categories): EntryType | undefined {
  let type = typeOfRefund(clause);
  for (const index of clause.keys()) type ??= typeOfVerb(clause, index, categories);
  return type;
}

/** What the small words suggest: "200 from Jo", "30 on flyers", "got milk". */
function suggestedType(clause: Part[]): EntryType | undefined {
  if (has(clause, 'income')) return 'income';
  if (has(clause, 'expense')) return 'expense';
  const priceAt = clause.findIndex((part) => is(part, 'price'));
  const [next, object] = clause
    .slice(priceAt + 1)
    .filter((part) => part.word !== 'back' && !is(part, ...PAYMENTS));
  if (has(clause.slice(0, priceAt), 'known')) return undefined;
  if (next?.word === 'from' || (next?.word === 'in' && object?.word === 'from')) return 'income';
  return /^(to|on)$/.test(next?.word ?? '') && object && !is(object, 'date')
    ? 'expense'
    : undefined;
}

/** Whether money came in or went out. "Sold a tea 3 and a bun 2" carries its verb forward. */
export function directionOf(
  clause: Part[],
  categories: Categories,
  previous?: Direction,
): Direction {
  const stated = statedType(clause, categories);
  if (stated) return { type: stated, isStated: true, isSure: true };

  const leaning = leaningOf(clause, categories);
  const suggested = suggestedType(clause);
  const isBlank = leaning.income + leaning.expense === 0;
  if (
    previous &&
    !suggested &&
    (isBlank ||
      (previous.isStated &&
        leaning[previous.type] >= WEIGHTS.hints &&
        Math.max(leaning.income, leaning.expense) < WEIGHTS.names))
  ) {
    return previous;
  }
  if (suggested) leaning[suggested] += WEIGHTS.names + 1;
  if (clause.some(({ word }) => word === 'got')) leaning.expense += WEIGHTS.hints;
  if (has(clause, 'customer', 'label')) leaning.income += WEIGHTS.things;
  const margin = leaning.income - leaning.expense;
  return {
    type: margin >= 0 ? 'income' : 'expense',
    isStated: false,
    isSure: Math.abs(margin) > WEIGHTS.hints,
  };
}
