import { formatDay, formatDayRange } from '@tillnote/core/dayFormat';
import type { ComparedDays, Period } from './period.model';

export function periodTitle({ kind, range }: Period, locale: string): string {
  if (kind === 'year') return range.from.slice(0, 4);
  if (kind === 'month') return formatDay(range.from, locale, 'monthAndYear');
  return formatDayRange(range, locale);
}

export function describeComparison(days: ComparedDays, entriesBefore: number, locale: string) {
  const before = formatDayRange(days.before, locale);
  return entriesBefore === 0
    ? `Nothing to compare with in ${before}`
    : `${formatDayRange(days.now, locale)} against ${before}`;
}
