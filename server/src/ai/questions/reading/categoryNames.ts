import { OTHER } from '@tillnote/core/categories';
import { listOf } from '../../categories/phrases';
import { EXPENSE_TOPICS } from '../../categories/vocabulary/expense';
import type { Topic } from '../../categories/vocabulary/topic';
import type { Category } from '../query';
import { LARGE_PARTS, NAMED_BY_THEIR_THINGS, SYNONYMS } from '../vocabulary/categories';

export interface Alias {
  builtInName: string;
  /** The phrase names only a part, so the answer must say that it gives the whole category. */
  isPart: boolean;
}

const sharedParts = Object.entries<Topic>(EXPENSE_TOPICS)
  .filter(([name]) => name !== OTHER)
  .map(([name, { names = '', things = '' }]): [string, string] => [
    name,
    NAMED_BY_THEIR_THINGS.some((each) => each === name) ? `${names}, ${things}` : names,
  ]);

const aliasesOf = (lists: [string, string][], isPart: boolean) =>
  lists.flatMap(([builtInName, list]) =>
    listOf(list).map((phrase): [string, Alias] => [phrase, { builtInName, isPart }]),
  );

export const ALIASES = [
  ...aliasesOf(Object.entries(SYNONYMS), false),
  ...aliasesOf([...Object.entries(LARGE_PARTS), ...sharedParts], true),
];

/** A category answers to its name, and to its first name unless another has taken that. */
export function namesOf(categories: Category[]): [string, Category][] {
  const taken = new Set(categories.map(({ name }) => name));
  return categories.flatMap((category) => {
    const { name, builtInName } = category;
    const names = builtInName && !taken.has(builtInName) ? [name, builtInName] : [name];
    return names.map((each): [string, Category] => [each, category]);
  });
}
