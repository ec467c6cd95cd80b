import { isWithin, monthKeyOf, shiftDays, weekOf, type Day, type DayRange } from './days';
import type { EntryType } from './records';
import type { Aggregates } from './wire/ask';

/** One category's entries on one day. */
export interface CategoryDayTotal {
  date: Day;
  type: EntryType;
  category: string;
  amountMinor: number;
  count: number;
}

export type TotalRow = Aggregates['days'][EntryType][number];

export const DETAIL_DAYS = 90;

/** The days whose totals are sent by category. They run to Sunday, so "this week" is whole. */
export const detailRange = (today: Day): DayRange => ({
  from: shiftDays(today, 1 - DETAIL_DAYS),
  to: weekOf(today).to,
});

function sumBy(rows: CategoryDayTotal[], periodOf = (day: Day) => day): TotalRow[] {
  const totals = new Map<string, TotalRow>();
  for (const { date, amountMinor, count } of rows) {
    const period = periodOf(date);
    const [, sum = 0, entries = 0] = totals.get(period) ?? [];
    totals.set(period, [period, sum + amountMinor, entries + count]);
  }
  return [...totals.values()];
}

export function buildAggregates(rows: CategoryDayTotal[], today: Day): Aggregates {
  const recent = detailRange(today);
  const categories = new Map<string, { name: string; type: EntryType; rows: CategoryDayTotal[] }>();
  for (const row of rows) {
    const key = `${row.type} ${row.category}`;
    const category = categories.get(key) ?? { name: row.category, type: row.type, rows: [] };
    category.rows.push(row);
    categories.set(key, category);
  }
  return {
    days: {
      income: sumBy(rows.filter(({ type }) => type === 'income')),
      expense: sumBy(rows.filter(({ type }) => type === 'expense')),
    },
    categories: [...categories.values()].map(({ rows: own, ...category }) => ({
      ...category,
      months: sumBy(own, monthKeyOf),
      recentDays: sumBy(own.filter(({ date }) => isWithin(date, recent))),
    })),
  };
}
