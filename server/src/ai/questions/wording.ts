import { formatDay, formatDayRange } from '@tillnote/core/dayFormat';
import { ALL_TIME } from '@tillnote/core/days';
import { formatMoney } from '@tillnote/core/money/format';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { Figure } from '@tillnote/core/wire/ask';
import { sameRange, unitOf, wholeMonthsIn, yearNumber, type Period } from './periods/period';
import type { Scope, Subject, Weekdays } from './query';
import { WEEKDAYS } from './vocabulary/calendar';

const MEASURE_NAMES = { income: 'income', expense: 'spending', profit: 'profit' };
const LIST = new Intl.ListFormat('en-GB');

export const listed = (items: string[]) => LIST.format(items);
export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const sentences = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' ');

export const percentOf = (part: number, whole: number) =>
  `${Math.round((part * 1000) / whole) / 10}%`;

export const weekdayName = (weekday: number) => capitalised(WEEKDAYS[weekday] ?? '');

export function weekdaysName([first = 0, ...others]: Weekdays): string {
  if (others.length === 0) return `${weekdayName(first)}s`;
  return others.length === 1 ? 'weekends' : 'weekdays';
}

/** "income", "Rent and Wages", "spending without Rent". */
export function subjectName({ measure, only, except }: Subject): string {
  if (only.length > 0) return listed(only.map(({ name }) => name));
  const without = listed(except.map(({ name }) => name));
  return sentences(MEASURE_NAMES[measure], without && `without ${without}`);
}

/** Words figures in English, with money and dates as the device writes them. */
export class Wording {
  private readonly dateLocale: string;

  constructor(private readonly context: AiContext) {
    this.dateLocale = /^en\b/i.test(context.locale) ? context.locale : 'en-GB';
  }

  money(amountMinor: number): string {
    return formatMoney(amountMinor, this.context);
  }

  /** "a profit of £5" or "a loss of £5". */
  result(profitMinor: number): string {
    return `a ${profitMinor < 0 ? 'loss' : 'profit'} of ${this.money(Math.abs(profitMinor))}`;
  }

  /** "up £5 (10%)". A percentage of nothing, or of a loss, would mislead. */
  change(now: number, before: number): string {
    if (now === before) return 'unchanged';
    const gap = Math.abs(now - before);
    const percent = before > 0 && now >= 0 && `(${percentOf(gap, before)})`;
    return sentences(now > before ? 'up' : 'down', this.money(gap), percent);
  }

  /** "December 2026". */
  period(period: Period): string {
    const { from, to } = period;
    const month = (day: string) => formatDay(day, this.dateLocale, 'monthAndYear');
    if (sameRange(period, ALL_TIME)) return 'all your records';
    if (from === ALL_TIME.from) return `your records up to ${formatDay(to, this.dateLocale)}`;
    if (from === to) return `${formatDay(from, this.dateLocale, 'heading')} ${yearNumber(from)}`;
    if (unitOf(period) === 'year') return String(yearNumber(from));
    const months = wholeMonthsIn(period);
    if (!months) return formatDayRange(period, this.dateLocale);
    return months === 1 ? month(from) : `${month(from)} – ${month(to)}`;
  }

  /** "on Saturdays in December 2026". */
  during({ period, weekdays }: Omit<Scope, 'subject'>): string {
    const name = this.period(period);
    const preposition = period.from === period.to ? 'on' : name.includes('–') ? 'from' : 'in';
    return sentences(
      weekdays && `on ${weekdaysName(weekdays)}`,
      preposition,
      name.replace('–', 'to'),
    );
  }

  /** "spent £5 on Rent". */
  deed(subject: Subject, amountMinor: number): string {
    const { measure, only, except } = subject;
    const names = listed([...only, ...except].map(({ name }) => name));
    const link = except.length > 0 ? 'not counting' : measure === 'income' ? 'in' : 'on';
    const deed =
      measure === 'profit'
        ? `made ${this.result(amountMinor)}`
        : `${measure === 'income' ? 'took' : 'spent'} ${this.money(amountMinor)}`;
    return sentences(deed, names && `${link} ${names}`);
  }

  figure({ subject, period, weekdays }: Scope, amountMinor: number): Figure {
    const name = sentences(subjectName(subject), weekdays && `on ${weekdaysName(weekdays)}`);
    return { label: `${capitalised(name)}, ${this.period(period)}`, amountMinor };
  }
}
