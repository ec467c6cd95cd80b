import { type Day, daySchema, shiftDays, shiftMonths, weekOf } from '@tillnote/core/days';

/** Where to look for a day that is named only in part. */
export interface Outlook {
  today: Day;
  looksAhead: boolean;
}

const twoDigits = (number: number) => String(number).padStart(2, '0');

export function dayFrom(year: number, month: number, dayOfMonth: number): Day | undefined {
  return daySchema.safeParse(`${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`).data;
}

/** The latest of these days up to today, or the first from today on when looking ahead. */
function nearest(days: (Day | undefined)[], { today, looksAhead }: Outlook): Day | undefined {
  return looksAhead
    ? days.find((day) => day && day >= today)
    : days.findLast((day) => day && day <= today);
}

/** Monday is 1. */
export const weekdayIn = (dayInWeek: Day, weekday: number) =>
  shiftDays(weekOf(dayInWeek).from, weekday - 1);

export function nearestWeekday(weekday: number, outlook: Outlook) {
  const thisWeeks = weekdayIn(outlook.today, weekday);
  const days = [-7, 0, 7].map((shift) => shiftDays(thisWeeks, shift));
  return nearest(days, outlook);
}

export function nearestDayOfMonth(dayOfMonth: number, outlook: Outlook) {
  const days = [-2, -1, 0, 1, 2].map((shift) => {
    const [year = 0, month = 0] = shiftMonths(outlook.today, shift).split('-').map(Number);
    return dayFrom(year, month, dayOfMonth);
  });
  return nearest(days, outlook);
}

export function nearestDayOfYear(month: number, dayOfMonth: number, outlook: Outlook) {
  const year = Number(outlook.today.slice(0, 4));
  const days = [-1, 0, 1].map((shift) => dayFrom(year + shift, month, dayOfMonth));
  return nearest(days, outlook);
}

export function writesMonthFirst(locale: string): boolean {
  const order = new Intl.DateTimeFormat(locale).formatToParts(0).map(({ type }) => type);
  return order.indexOf('month') < order.indexOf('day');
}
