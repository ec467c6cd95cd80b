import {
  dayCount,
  monthOf,
  shiftDays,
  shiftMonths,
  weekOf,
  yearOf,
  type Day,
  type DayRange,
} from '@tillnote/core/days';

export type TimeUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

export interface Period extends DayRange {
  /** No year was named, so the rest of the question may still choose one. */
  yearless?: boolean;
  /** The March and the May of "from March to May". */
  ends?: [Period, Period];
}

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const MOST_DAYS_TOLD_BY_DAY = 62;

export const earlierOf = (a: Day, b: Day) => (a < b ? a : b);
const laterOf = (a: Day, b: Day) => (a > b ? a : b);
export const oneDay = (day: Day): Period => ({ from: day, to: day });
export const yearNumber = (day: Day) => Number(day.slice(0, 4));
export const sameRange = (a: DayRange, b: DayRange) => a.from === b.from && a.to === b.to;
export const contains = (outer: DayRange, inner: DayRange) =>
  outer.from <= inner.from && outer.to >= inner.to;

/** Monday is 0. */
export const weekdayOf = (day: Day) => (new Date(day).getUTCDay() + 6) % 7;

export function overlap(a: DayRange, b: DayRange): Period | null {
  const shared = { from: laterOf(a.from, b.from), to: earlierOf(a.to, b.to) };
  return shared.from <= shared.to ? shared : null;
}

export function shift(day: Day, count: number, unit: TimeUnit): Day {
  if (unit === 'day' || unit === 'week') return shiftDays(day, count * (unit === 'week' ? 7 : 1));
  return shiftMonths(day, count * MONTHS_IN[unit]);
}

export const startingOn = (from: Day, count: number, unit: TimeUnit): Period => ({
  from,
  to: shiftDays(shift(from, count, unit), -1),
});

export const endingOn = (to: Day, count: number, unit: TimeUnit): Period => ({
  from: shift(shiftDays(to, 1), -count, unit),
  to,
});

function quarterOf(day: Day): Period {
  const monthsIn = (Number(day.slice(5, 7)) - 1) % 3;
  return startingOn(shiftMonths(monthOf(day).from, -monthsIn), 1, 'quarter');
}

const AROUND = { day: oneDay, week: weekOf, month: monthOf, quarter: quarterOf, year: yearOf };

/** The calendar's day, week, month, quarter or year that holds a day, or one some steps from it. */
export const unitAround = (day: Day, unit: TimeUnit, steps = 0): Period =>
  AROUND[unit](steps === 0 ? day : shift(day, steps, unit));

/** The unit that a period is exactly one of. */
export const unitOf = (period: DayRange) =>
  (Object.keys(AROUND) as TimeUnit[]).find((unit) =>
    sameRange(unitAround(period.from, unit), period),
  );

/** How many months a period is, if it is made of whole ones. */
export function wholeMonthsIn({ from, to }: DayRange): number | null {
  if (monthOf(from).from !== from || monthOf(to).to !== to) return null;
  const index = (day: Day) => yearNumber(day) * 12 + Number(day.slice(5, 7));
  return index(to) - index(from) + 1;
}

/** The period without the part-units at its edges. */
export function trimToUnits(period: DayRange, unit: TimeUnit): Period | null {
  return overlap(period, {
    from: unitAround(shiftDays(period.from, -1), unit, 1).from,
    to: unitAround(shiftDays(period.to, 1), unit, -1).to,
  });
}

export function shiftPeriod(period: Period, count: number, unit: TimeUnit): Period {
  const from = shift(period.from, count, unit);
  const months = unit in MONTHS_IN && wholeMonthsIn(period);
  return months ? startingOn(from, months, 'month') : { from, to: shift(period.to, count, unit) };
}

export const inYear = (period: Period, year: number) =>
  shiftPeriod(period, year - yearNumber(period.from), 'year');

/** The period of the same length that ends the day before. */
export function periodBefore(period: Period): Period {
  const months = wholeMonthsIn(period);
  const lastDay = shiftDays(period.from, -1);
  return months ? endingOn(lastDay, months, 'month') : endingOn(lastDay, dayCount(period), 'day');
}

/** The unit to tell a period in, where the question names none. */
export const naturalUnit = (period: Period): TimeUnit =>
  dayCount(period) > MOST_DAYS_TOLD_BY_DAY ? 'month' : 'day';
