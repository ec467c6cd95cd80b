import { OTHER } from '@tillnote/core/categories';
import type { AiContext } from '@tillnote/core/wire/ai';
import { pickCategory, WEIGHTS } from '../categories/pickCategory';
import type { Direction } from './direction';
import { has, is, type Part, textOf, until } from './part';
import { leaningOf } from './verbs';
import { LOCAL_MEANINGS } from './vocabulary/words';

/** "Hemmed trousers 12" is work on a thing. "Did 400 at the market" is not. */
function isWork(clause: Part[]): boolean {
  const verbAt = clause.findIndex((part) => is(part, 'work'));
  return verbAt >= 0 && has(until(clause.slice(verbAt), 'price'), 'thing');
}

/** The built-in category that a clause's shape points to, where its words point to none. */
function usualCategory(clause: Part[], { type, isStated }: Direction) {
  if (type === 'income') return isWork(clause) ? 'Services' : 'Sales';
  if (has(clause, 'buy', 'measure', 'container') && has(clause, 'thing')) return 'Stock';
  // "Paid Sam 85" or "paid Sam for the week".
  const [name, next] = clause.filter(
    (part) => !is(part, 'pay', 'speaker', 'joiner', 'article', 'date'),
  );
  const isToPerson =
    isStated &&
    is(name, 'thing') &&
    !is(name, 'sum') &&
    (is(next, 'price') || next?.word === 'for');
  return isToPerson ? 'Wages' : OTHER;
}

/** What a clause is about. "Including 20 VAT" does not make it tax, nor "a box of" packaging. */
function topicOf(clause: Part[], currency: string): string {
  const topic = clause.filter((part, index) => {
    const isPackaging = is(part, 'container') && clause[index + 1]?.word === 'of';
    return !isPackaging && !is(clause[index - 1], 'aside', 'including');
  });
  return textOf(
    topic.map((part) => ({
      ...part,
      text: LOCAL_MEANINGS.get(`${currency} ${part.word}`) ?? part.text,
    })),
  );
}

export function categoryOf(
  clause: Part[],
  direction: Direction,
  { categories, currency }: AiContext,
) {
  const ofType = categories.filter(({ type }) => type === direction.type);

  const { name, sure } = pickCategory(topicOf(clause, currency), direction.type, categories);
  // Goods that were worked on were not sold.
  const isOverruled =
    direction.type === 'income' &&
    isWork(clause) &&
    leaningOf(clause, categories).income < WEIGHTS.things;
  if (!isOverruled && (sure || name !== OTHER)) {
    return { name, sure, builtInName: ofType.find((each) => each.name === name)?.builtInName };
  }
  const builtInName = usualCategory(clause, direction);
  return {
    name: ofType.find((each) => each.builtInName === builtInName)?.name ?? OTHER,
    sure: direction.isStated && builtInName === 'Sales' && !has(clause, 'thing'),
    builtInName,
  };
}
