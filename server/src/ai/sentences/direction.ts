import type { EntryType } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import { Phrases, wordsOf } from '../categories/phrases';
import { WEIGHTS } from '../categories/pickCategory';
import { MERCHANDISE } from '../categories/vocabulary/goods';
import { has, is, type Part, PAYMENTS, says, textOf, until } from './part';
import { type Leaning, leaningOf, statedType } from './verbs';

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
  const noun = clause.slice(0, linkAt).findLast((part) => is(part, 'thing'));
  const isOfGoods = noun && !is(noun, 'sum') && !has(clause.slice(linkAt), 'customer');
  if (linkAt < 0 || isOfGoods || !object || is(object, 'date', ...PAYMENTS)) return undefined;
  if (clause[linkAt]?.word === 'from') return 'income';
  return priceAt < linkAt ? 'expense' : undefined;
}

/** "A scarf 18" is a sale. A shop's own buying is by the box or the kilo. */
function isRetail(clause: Part[]): boolean {
  const isOnShelf = SHELF_GOODS.findAll(wordsOf(textOf(clause))).length > 0;
  const isCounted = has(clause, 'count') || says(clause, 'a', 'an');
  return isOnShelf && isCounted && !has(clause, 'measure', 'container', 'payee', 'get');
}

/** "Table 4, 30" names who paid. The client in "taxi to the client" did not. */
function isFromCustomer(clause: Part[], { income, expense }: Leaning): boolean {
  const namesPayer = (parts: Part[]) =>
    has(parts, 'customer') || (has(parts, 'label') && has(parts, 'numbered', 'numbering'));
  const isOurCost = expense >= WEIGHTS.things && income < WEIGHTS.things;
  return namesPayer(isOurCost ? until(clause, 'preposition') : clause);
}

/** "Got twine 4", "4 for the twine", or any unclear thing: a shop buys more kinds than it sells. */
function isOddPurchase(clause: Part[], { income, expense }: Leaning): boolean {
  const isByThePiece = has(clause, 'count') && !has(clause, 'measure', 'container');
  const isUnclear =
    has(clause, 'thing') && income < WEIGHTS.things && !isByThePiece && income === expense;
  const isForOurs =
    is(clause[0], 'price') && clause[1]?.word === 'for' && clause[2]?.word === 'the';
  return isUnclear || isForOurs || says(clause, 'got');
}

/** "Sold a tea 3 and a stool for 20" carries its verb on. "Took 240 and rent 30" does not. */
function continues(previous: Direction, clause: Part[], leaning: Leaning): boolean {
  const strongest = Math.max(leaning.income, leaning.expense);
  const fits = leaning[previous.type] > 0 || says(until(clause, 'price'), 'for');
  return strongest === 0 || (previous.isSure && fits && strongest < WEIGHTS.names);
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
  if (previous && !suggested && continues(previous, clause, leaning)) return previous;

  if (suggested) leaning[suggested] += WEIGHTS.names;
  if (isFromCustomer(clause, leaning) || isRetail(clause)) leaning.income += WEIGHTS.things;
  else if (has(clause, 'payee')) leaning.expense += WEIGHTS.things;
  else if (isOddPurchase(clause, leaning)) leaning.expense += WEIGHTS.hints;
  const lead = leaning.income - leaning.expense;
  return {
    type: lead >= 0 ? 'income' : 'expense',
    isStated: false,
    isSure: Math.abs(lead) > WEIGHTS.hints,
  };
}
