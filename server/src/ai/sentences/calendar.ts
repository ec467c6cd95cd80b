import { dayFrom } from '@tillnote/core/dateOrder';
import { type Day, shiftDays, shiftMonths, weekOf } from '@tillnote/core/days';

/** Where to look for a day that is named only in part. */
export interface Outlook {
  today: Day;
  looksAhead: boolean;
}

/** The latest of these days up to today, or the first from today on when looking ahead. */
function nearest(days: (Day | null)[], { today, looksAhead }: Outlook): Day | null {
  const real = days.filter((day) => day !== null);
  const found = looksAhead
    ? real.find((day) => day >= today)
    : real.findLast((day) => day <= today);
  return found ?? null;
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
