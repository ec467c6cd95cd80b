import { shiftDays, shiftMonths, type Day } from '@tillnote/core/days';
import type { RepeatRule } from '../../storage/schema';

export type Schedule = Pick<RepeatRule, 'every' | 'startDate' | 'endDate'>;

// Always counted from the start, so that the 31st returns after a short month.
const nthDay = ({ every, startDate }: Schedule, index: number): Day =>
  every === 'week' ? shiftDays(startDate, 7 * index) : shiftMonths(startDate, index);

export const runsOn = ({ endDate }: Schedule, day: Day) => !endDate || day <= endDate;

function daysThrough(schedule: Schedule, last: Day): Day[] {
  const days: Day[] = [];
  for (let day = schedule.startDate; day <= last; day = nthDay(schedule, days.length)) {
    days.push(day);
  }
  return days;
}

/** The days that should have an entry by now, the earliest first. */
export const dueDays = (schedule: Schedule, today: Day) =>
  daysThrough(schedule, today).filter((day) => runsOn(schedule, day));

/** The schedule's first day after today, whether or not it has ended by then. */
export const nextDay = (schedule: Schedule, today: Day) =>
  nthDay(schedule, daysThrough(schedule, today).length);

/**
 * An edited rule starts at its next entry, so that it no longer covers the past. Where that is a
 * short month's last day standing in for a later one, it starts a month sooner to keep its day.
 */
export function startAfterEdit(before: Schedule, edited: Schedule, today: Day): Day {
  const made = dueDays(before, today);
  const isAsPlanned =
    edited.every === before.every && edited.startDate === nthDay(before, made.length);
  const standsIn =
    before.every === 'month' && edited.startDate.slice(8) !== before.startDate.slice(8);
  return (isAsPlanned && standsIn && made.at(-1)) || edited.startDate;
}
