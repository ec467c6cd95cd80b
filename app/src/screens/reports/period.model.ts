import {
  ALL_TIME,
  dayCount,
  isWithin,
  monthOf,
  noonOf,
  shiftDays,
  shiftMonths,
  weekOf,
  yearOf,
  type Day,
  type DayRange,
} from '@tillnote/core/days';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

export const CALENDAR_RANGES = { week: weekOf, month: monthOf, year: yearOf };

export type CalendarKind = keyof typeof CALENDAR_RANGES;

export interface Period {
  kind: CalendarKind | 'custom';
  range: DayRange;
}

/** The days of a period that are held against the period before, and their counterparts there. */
export interface ComparedDays {
  now: DayRange;
  before: DayRange;
}

export const periodAround = (kind: CalendarKind, day: Day): Period => ({
  kind,
  range: CALENDAR_RANGES[kind](day),
});

const isWholeMonths = ({ from, to }: DayRange) =>
  from === monthOf(from).from && to === monthOf(to).to;

/** The day that stands where `day` does, so many periods on. Whole months move by months. */
function counterpart(day: Day, range: DayRange, steps: number): Day {
  if (!isWholeMonths(range)) return shiftDays(day, steps * dayCount(range));
  const months = differenceInCalendarMonths(noonOf(range.to), noonOf(range.from)) + 1;
  return shiftMonths(day, steps * months);
}

/** Null beyond the days that an entry can have. */
export function stepPeriod({ kind, range }: Period, steps: number): Period | null {
  const from = counterpart(range.from, range, steps);
  const to = shiftDays(counterpart(range.from, range, steps + 1), -1);
  return isWithin(from, ALL_TIME) && isWithin(to, ALL_TIME) ? { kind, range: { from, to } } : null;
}

/** A finished period meets the whole one before; one under way, only as far as it has got. */
export function comparedDays(period: Period, today: Day): ComparedDays | null {
  const { range } = period;
  const before = stepPeriod(period, -1)?.range;
  if (!before || today < range.from) return null;
  if (today > range.to) return { now: range, before };
  return { now: { ...range, to: today }, before: { ...before, to: counterpart(today, range, -1) } };
}
