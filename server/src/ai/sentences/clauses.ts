import { has, is, type Part, PAYMENTS, type Tag, until, VERBS } from './part';
import { isPause } from './sentence';
import { HESITATIONS } from './vocabulary/numbers';

/** What can follow a price and still belong to it, unless its clause has one already. */
const TRAILERS: Tag[][] = [['date'], PAYMENTS, ['each']];
const SECOND_THOUGHTS = [...HESITATIONS, 'or', 'maybe', 'now'];

/** Whether a second price works on the first, as its total, its discount or a second guess. */
function isSameEntry(between: Part[], after: Part[]): boolean {
  if (is(between.at(-1), 'less', 'times') && between.length === 1) return true;
  if (between.length > 0 && between.every(({ word }) => SECOND_THOUGHTS.includes(word)))
    return true;
  if (has(between, 'thing')) return false;
  if (has(between, 'total', 'less') || is(after[0], 'total')) return true;
  return !has([...between, ...after], 'thing', 'joiner', 'date', ...VERBS, ...PAYMENTS);
}

/** How many of the parts between two prices belong to the first, whose clause so far is `head`. */
function shareOfFirst(head: Part[], between: Part[]): number {
  const beforeVerb = until(between, ...VERBS);
  // "Milk 12 and salt and pepper 3" breaks early; "3 for salt and pepper and 12 for milk", late.
  const isDescribed = has(head, 'thing') && !is(between[0], 'preposition');
  for (const breaks of [(part: Part) => is(part, 'joiner'), (part: Part) => isPause(part.gap)]) {
    const reach = between.slice(0, beforeVerb.length + 1);
    const index = isDescribed ? reach.findIndex(breaks) : reach.findLastIndex(breaks);
    if (index >= 0) return index;
  }
  if (beforeVerb.length < between.length) return beforeVerb.length;

  const kindOf = (part: Part) => TRAILERS.find((tags) => is(part, ...tags));
  const next = between.findIndex((part) => {
    const kind = kindOf(part);
    return kind ? has(head, ...kind) : isDescribed;
  });
  return next < 0 ? between.length : next;
}

/** "Took 500, 300 card and 200 cash" is 500 once. */
function withoutBreakdown(clauses: Part[][]): Part[][] {
  const [total = 0n, ...shares] = clauses.map(
    (clause) => clause.find((part) => is(part, 'price'))?.figure?.value ?? 0n,
  );
  const [first = [], ...rest] = clauses;
  const isBreakdown =
    rest.length > 0 &&
    !has(first, ...PAYMENTS) &&
    rest.every((clause) => has(clause, ...PAYMENTS) && !has(clause, 'thing')) &&
    shares.reduce((sum, share) => sum + share, 0n) === total;
  return isBreakdown ? [first] : clauses;
}

/** In "milk 12 and bread 8, 20 in total" the last figure is no entry's. */
function withoutClosingTotal(last: Part[]): Part[] {
  const [, total] = last.filter((part) => is(part, 'price'));
  return has(last, 'total') ? last.filter((part) => part !== total) : last;
}

/** Cuts a sentence into one clause for each entry in it. */
export function clausesOf(parts: Part[]): Part[][] {
  const prices = parts.flatMap((part, index) => (is(part, 'price') ? [index] : []));
  const clauses = [];
  let start = 0;
  for (const [nth, price] of prices.entries()) {
    const next = prices[nth + 1];
    if (next === undefined) break;
    const between = parts.slice(price + 1, next);
    if (isSameEntry(between, until(parts.slice(next + 1, prices[nth + 2]), 'joiner'))) continue;
    const end = price + 1 + shareOfFirst(parts.slice(start, price), between);
    clauses.push(parts.slice(start, end));
    start = end;
  }
  if (clauses.length === 0) return [parts];
  return withoutBreakdown([...clauses, withoutClosingTotal(parts.slice(start))]);
}
