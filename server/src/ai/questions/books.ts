import { DETAIL_DAYS, detailRange, type TotalRow } from '@tillnote/core/aggregates';
import { isWithin, monthOf, type Day, type DayRange } from '@tillnote/core/days';
import { ENTRY_TYPES, type EntryType } from '@tillnote/core/records';
import type { Aggregates } from '@tillnote/core/wire/ask';
import {
  contains,
  earlierOf,
  overlap,
  unitAround,
  weekdayOf,
  type Period,
  type TimeUnit,
} from './periods/period';
import type { Category, Scope } from './query';
import { Unanswerable } from './unanswerable';

export interface Tally {
  amountMinor: number;
  count: number;
}

/** A category's days were asked for where only its months were sent. */
export class TooFineGrained extends Unanswerable {
  constructor(
    readonly category: Category,
    readonly month: DayRange,
  ) {
    super(
      `I see ${category.name} day by day for the last ${DETAIL_DAYS} days only. Before that, I can give whole months.`,
    );
  }
}

const negated = ([day, amountMinor, count]: TotalRow): TotalRow => [day, -amountMinor, count];
const takenOut = ([day, amountMinor, count]: TotalRow): TotalRow => [day, -amountMinor, -count];

const tallyOf = (rows: TotalRow[]): Tally => ({
  amountMinor: rows.reduce((sum, [, amountMinor]) => sum + amountMinor, 0),
  count: rows.reduce((sum, [, , count]) => sum + count, 0),
});

/** Adds up the aggregates that a device sent. */
export class Books {
  /** The days that are known by category. */
  readonly detail: DayRange;
  /** From the first entry to today. */
  readonly lifetime: DayRange;
  /** The days that have an entry, each with its day of the week. */
  private readonly openDays: Map<Day, number>;

  constructor(
    private readonly aggregates: Aggregates,
    readonly today: Day,
  ) {
    const { income, expense } = aggregates.days;
    this.openDays = new Map([...income, ...expense].map(([day]) => [day, weekdayOf(day)]));
    this.detail = detailRange(today);
    this.lifetime = { from: [...this.openDays.keys()].reduce(earlierOf, today), to: today };
  }

  get isEmpty(): boolean {
    return this.openDays.size === 0;
  }

  /** The categories that have entries. */
  categories(type: EntryType): Category[] {
    return this.aggregates.categories
      .filter((category) => category.type === type)
      .map(({ name }) => ({ name, type, builtInName: null }));
  }

  total(scope: Scope): Tally {
    return tallyOf(this.rows(scope, false));
  }

  countOpenDays({ period, weekdays }: Omit<Scope, 'subject'>): number {
    let count = 0;
    this.openDays.forEach((weekday, day) => {
      if ((weekdays?.includes(weekday) ?? true) && isWithin(day, period)) count++;
    });
    return count;
  }

  /** The days, weeks or months that have entries, in order, cut to the scope's period. */
  slices(scope: Scope, unit: TimeUnit): (Tally & { period: Period })[] {
    const rows = this.rows(scope, unit === 'day' || unit === 'week');
    const slices: { period: Period; rows: TotalRow[] }[] = [];
    for (const row of rows.sort(([a], [b]) => (a < b ? -1 : 1))) {
      const last = slices.at(-1);
      if (last && row[0] <= last.period.to) last.rows.push(row);
      else {
        const whole = unitAround(row[0], unit);
        slices.push({ period: overlap(whole, scope.period) ?? whole, rows: [row] });
      }
    }
    return slices
      .map(({ period, rows: own }) => ({ period, ...tallyOf(own) }))
      .filter(({ count }) => count > 0);
  }

  private rows({ subject, period, weekdays }: Scope, byDay: boolean): TotalRow[] {
    const { measure, only, except } = subject;
    const rowsOf = (categories: Category[], type: EntryType) =>
      categories
        .filter((category) => category.type === type)
        .flatMap((category) => this.categoryRows(category, period, byDay || !!weekdays));

    return (measure === 'profit' ? ENTRY_TYPES : [measure])
      .flatMap((type) => {
        const included =
          only.length > 0
            ? rowsOf(only, type)
            : this.aggregates.days[type].filter(([day]) => isWithin(day, period));
        const rows = [...included, ...rowsOf(except, type).map(takenOut)];
        return measure === 'profit' && type === 'expense' ? rows.map(negated) : rows;
      })
      .filter(([day]) => weekdays?.includes(this.openDays.get(day) ?? -1) ?? true);
  }

  /** A whole month comes as one row on its first day, unless its days are needed. */
  private categoryRows(category: Category, period: Period, byDay: boolean): TotalRow[] {
    const { months = [], recentDays = [] } =
      this.aggregates.categories.find(
        ({ name, type }) => name === category.name && type === category.type,
      ) ?? {};
    return months.flatMap(([key, amountMinor, count]): TotalRow[] => {
      const longest = { from: `${key}-01`, to: `${key}-31` };
      if (!overlap(longest, period)) return [];
      // Only a month at the period's edge needs its true last day, which is slower to find.
      const month = !byDay && contains(period, longest) ? longest : monthOf(longest.from);
      if (!byDay && contains(period, month)) return [[month.from, amountMinor, count]];
      const part = overlap(month, period) ?? month;
      if (part.from < this.detail.from) throw new TooFineGrained(category, month);
      return recentDays.filter(([day]) => isWithin(day, part));
    });
  }
}
