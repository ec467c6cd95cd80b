import { dayCount, isWithin, shiftDays, type Day, type DayRange } from '@tillnote/core/days';
import { addUp, type Sum, type Totals } from '../../storage/totals';
import { CALENDAR_RANGES } from './period.model';

const BAR_RANGES = { day: (day: Day): DayRange => ({ from: day, to: day }), ...CALENDAR_RANGES };

export type BarUnit = keyof typeof BAR_RANGES;

export interface Bar {
  range: DayRange;
  totals: Totals;
}

/** The finest unit that leaves bars wide enough to read on a phone. */
export function barUnitFor(range: DayRange): BarUnit {
  const days = dayCount(range);
  if (days <= 31) return 'day';
  if (days <= 125) return 'week';
  return days <= 2 * 366 ? 'month' : 'year';
}

type DaySum = Sum & { date: Day };

const totalsWithin = (range: DayRange, sums: readonly DaySum[]) =>
  addUp(sums.filter(({ date }) => isWithin(date, range)));

/** A bar for every unit of the range, empty ones too. The first and last stop at its ends. */
export function barsOver(range: DayRange, sums: readonly DaySum[]): Bar[] {
  const unitAround = BAR_RANGES[barUnitFor(range)];
  const bars: Bar[] = [];
  for (let from = range.from; from <= range.to;) {
    const unitEnd = unitAround(from).to;
    const to = unitEnd < range.to ? unitEnd : range.to;
    bars.push({ range: { from, to }, totals: totalsWithin({ from, to }, sums) });
    from = shiftDays(to, 1);
  }
  return bars;
}
