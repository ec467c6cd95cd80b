import type { EntryType } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { Period, TimeUnit } from './periods/period';

export type Category = AiContext['categories'][number];
export type Measure = EntryType | 'profit';

/** What is added up: a measure, narrowed to some categories or with some left out. */
export interface Subject {
  measure: Measure;
  only: Category[];
  except: Category[];
}

/** Days of the week, where Monday is 0. */
export type Weekdays = number[];

/** All that one figure needs. */
export interface Scope {
  subject: Subject;
  period: Period;
  weekdays?: Weekdays;
}

export type Intent =
  | 'total'
  | 'overview'
  | 'count'
  | 'average'
  | 'breakdown'
  | 'rank'
  | 'mover'
  | 'compare'
  | 'share'
  | 'trend';

export type Grouping = TimeUnit | 'weekday' | 'category' | 'entry';
export const ORDERS = ['best', 'most', 'worst', 'least'] as const;
export type Order = (typeof ORDERS)[number];

/** A question as it was understood. An empty list means that it named none. */
export interface Query {
  intent: Intent;
  subjects: Subject[];
  periods: Period[];
  weekdays: Weekdays[];
  grouping?: Grouping;
  orders: Order[];
  /** Whether a rise (1) or a fall (-1) is asked about, or either (0). */
  direction: number;
  /** The 3 of "top 3". */
  top?: number;
  /** The 2 of "second biggest". */
  place?: number;
}

/** What a question says itself, before anything is taken from the one before. */
export type Said = Omit<Query, 'intent'> & Partial<Pick<Query, 'intent'>>;

export const namedOr = <Item>(named: Item[], otherwise: Item[]) =>
  named.length > 0 ? named : otherwise;

export const wholeOf = (measure: Measure): Subject => ({ measure, only: [], except: [] });

export const categorySubject = (category: Category): Subject => ({
  measure: category.type,
  only: [category],
  except: [],
});

/** "Rent and wages" is one figure. */
export function addedTogether(subjects: Subject[]): Subject[] {
  const [first] = subjects;
  const addUp = subjects.every(
    ({ measure, only }) => only.length > 0 && measure === first?.measure,
  );
  if (!first || !addUp) return subjects;
  return [{ ...first, only: [...new Set(subjects.flatMap(({ only }) => only))] }];
}
