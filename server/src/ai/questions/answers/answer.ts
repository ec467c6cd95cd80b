import { ALL_TIME } from '@tillnote/core/days';
import type { AskResult } from '@tillnote/core/wire/ask';
import type { Books } from '../books';
import { overlap, type TimeUnit } from '../periods/period';
import { namedOr, wholeOf, type Grouping, type Measure, type Query, type Scope } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { TIME_UNITS } from '../vocabulary/calendar';
import type { Wording } from '../wording';

export type Answer = Pick<AskResult, 'text' | 'figures'>;

/** What every kind of answer works with. */
export interface Desk {
  books: Books;
  say: Wording;
}

/** One scope for each thing that the question sets side by side. They may differ in one way only. */
export function scopesOf({ subjects, periods, weekdays }: Query, usual: Measure): Scope[] {
  if ([subjects, periods, weekdays].filter(({ length }) => length > 1).length > 1) {
    throw tooTangled();
  }
  return namedOr(subjects, [wholeOf(usual)]).flatMap((subject) =>
    namedOr(periods, [ALL_TIME]).flatMap((period) =>
      namedOr<Scope['weekdays']>(weekdays, [undefined]).map((days) => ({
        subject,
        period,
        weekdays: days,
      })),
    ),
  );
}

export function soleScope(query: Query, usual: Measure): Scope {
  const [scope, another] = scopesOf(query, usual);
  if (!scope || another) throw tooTangled();
  return scope;
}

export const nothingRecorded = (scope: Scope, { say }: Desk) =>
  new Unanswerable(`There are no entries for that ${say.during(scope)}.`);

/** The scope without the days before the first entry or after today. */
export function whileTrading(scope: Scope, desk: Desk): Scope {
  const period = overlap(scope.period, desk.books.lifetime);
  if (!period) throw nothingRecorded(scope, desk);
  return { ...scope, period };
}

export const isTimeUnit = (grouping?: Grouping): grouping is TimeUnit =>
  TIME_UNITS.some((unit) => unit === grouping);

/** Rounds half away from zero, so that a loss and a profit of one size stay one size. */
export const divided = (amountMinor: number, by: number) =>
  Math.sign(amountMinor) * Math.round(Math.abs(amountMinor) / by) || 0;
