import { ALL_TIME, monthOf, shiftMonths, yearOf } from '@tillnote/core/days';
import type { Day, DayRange } from '@tillnote/core/days';

function quarterOf(day: Day): DayRange {
  const from = shiftMonths(monthOf(day).from, -((Number(day.slice(5, 7)) - 1) % 3));
  return { from, to: monthOf(shiftMonths(from, 2)).to };
}

const PRESETS = {
  'All time': () => ALL_TIME,
  'This month': monthOf,
  'Last month': (today) => monthOf(shiftMonths(today, -1)),
  'This quarter': quarterOf,
  'Last quarter': (today) => quarterOf(shiftMonths(today, -3)),
  'This year': yearOf,
  'Last year': (today) => yearOf(shiftMonths(today, -12)),
} satisfies Record<string, (today: Day) => DayRange>;

type Preset = keyof typeof PRESETS;
export const PRESET_NAMES = Object.keys(PRESETS) as Preset[];

/** A preset follows the calendar; days picked by hand stay as they are. */
export type ExportPeriod = Preset | DayRange;

export const rangeOf = (period: ExportPeriod, today: Day): DayRange =>
  typeof period === 'string' ? PRESETS[period](today) : period;
