import type { EntryType } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import { Phrases, wordsOf } from '../categories/phrases';
import { WEIGHTS } from '../categories/pickCategory';
import { MERCHANDISE } from '../categories/vocabulary/goods';
import { has, is, type Part, PAYMENTS, textOf, until } from './part';
import { leaningOf, statedType } from './verbs';

export interface Direction {
  type: EntryType;
  /** A verb said so, here or in the clause that this one continues. */
  isStated: boolean;
  isSure: boolean;
}

const SHELF_GOODS = Phrases.from({ MERCHANDISE });

/** What the small words suggest: "takings 300", "200 from Jo" or "30 on flyers". */
function suggestedType(clause: Part[]): EntryType | undefined {
  if (has(clause, 'income')) return 'income';
  if (has(clause, 'expense')) return 'expense';
  const priceAt = clause.findIndex((part) => is(part, 'price'));
  const linkAt = clause.findIndex(({ word }) => ['from', 'to', 'on'].includes(word));
  const object = clause[linkAt + 1];
  // "Milk from the farm" says where goods came from, not money.
  const isOfGoods = clause.slice(0, linkAt).some((part) => is(part, 'thing') && !is(part, 'sum'));
  if (linkAt < 0 || isOfGoods || !object || is(object, 'date', ...PAYMENTS)) return undefined;
  if (clause[linkAt]?.word === 'from') return 'income';
  return priceAt < linkAt ? 'expense' : undefined;
}

/** "A scarf 18" is a sale. A shop's own buying is by the box or the kilo. */
function isRetail(clause: Part[]): boolean {
  const isOnShelf = SHELF_GOODS.findAll(wordsOf(textOf(clause))).length > 0;
  const isCounted = clause.some((part) => is(part, 'count') || ['a', 'an'].includes(part.word));
  return isOnShelf && isCounted && !has(clause, 'measure', 'container', 'payee', 'get');
}

/** Whether money came in or went out. */
export function directionOf(
  clause: Part[],
  { categories }: AiContext,
  previous?: Direction,
): Direction {
  const stated = statedType(clause, categories);
  if (stated) return { type: stated, isStated: true, isSure: true };

  const leaning = leaningOf(clause, categories);
  const suggested = suggestedType(clause);
  if (previous && !suggested) {
    // "Sold a tea 3 and a bun 2" carries its verb on. "Took 240 and rent 30" does not.
    const strongest = Math.max(leaning.income, leaning.expense);
    const fitsVerb = previous.isStated && leaning[previous.type] > 0 && strongest < WEIGHTS.names;
    if (fitsVerb || strongest === 0) return previous;
  }

  if (suggested) leaning[suggested] += WEIGHTS.names;
  // The client in "taxi to the client" is not the one who pays.
  const isForCustomer =
    leaning.expense >= WEIGHTS.things && !has(until(clause, 'preposition'), 'customer', 'label');
  if (has(clause, 'customer', 'label') && !isForCustomer) leaning.income += WEIGHTS.things;
  else if (isRetail(clause)) leaning.income += WEIGHTS.things;
  else if (clause.some(({ word }) => word === 'got')) leaning.expense += WEIGHTS.hints;
  const lead = leaning.income - leaning.expense;
  return {
    type: lead >= 0 ? 'income' : 'expense',
    isStated: false,
    isSure: Math.abs(lead) > WEIGHTS.hints,
  };
}
