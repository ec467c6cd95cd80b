import type { Day, Month } from '@tillnote/core/days';
import type { EntryType, PaymentMethod } from '@tillnote/core/records';
import { sql } from 'drizzle-orm';
import type { CategoryBook } from './categoryBook';
import type { Reader } from './database';
import { entryConditions, needsEntries, sharedConditions, type EntryFilter } from './entryFilter';
import { dayTotals, entries, type Category } from './schema';

interface Groupings {
  date: Day;
  month: Month;
  /** As stored: `CategoryBook.of` says where it counts today. */
  categoryId: string;
  paymentMethod: PaymentMethod | null;
}

export interface Sum {
  type: EntryType;
  amountMinor: number;
  taxMinor: number;
  count: number;
}

export interface Totals {
  incomeMinor: number;
  expenseMinor: number;
  profitMinor: number;
  taxCollectedMinor: number;
  taxPaidMinor: number;
  count: number;
}

/** Every figure in the app comes from here: one row for each type in each group. */
export function sumsBy<Grouping extends keyof Groupings = never>(
  db: Reader,
  filter: EntryFilter,
  ...groupings: Grouping[]
): Promise<(Sum & Pick<Groupings, Grouping>)[]> {
  const table = needsEntries(filter) ? entries : dayTotals;
  const expressions = {
    date: sql`${table.date}`,
    month: sql`substr(${table.date}, 1, 7)`,
    categoryId: sql`${table.categoryId}`,
    paymentMethod: sql`nullif(${table.paymentMethod}, '')`,
  };
  const groups = Object.fromEntries(groupings.map((name) => [name, expressions[name]]));
  const rows: Promise<unknown> = db
    .select({
      ...groups,
      type: table.type,
      amountMinor: sql`sum(${table.amountMinor})`,
      taxMinor: sql`coalesce(sum(${table.taxMinor}), 0)`,
      count: table === entries ? sql`count(*)` : sql`sum(${dayTotals.count})`,
    })
    .from(table)
    .where(table === entries ? entryConditions(filter) : sharedConditions(table, filter))
    .groupBy(...Object.values(groups), table.type);
  return rows as Promise<(Sum & Pick<Groupings, Grouping>)[]>;
}

export function addUp(sums: readonly Sum[]): Totals {
  const total = (field: 'amountMinor' | 'taxMinor' | 'count', type?: EntryType) =>
    sums.reduce((soFar, sum) => (type && sum.type !== type ? soFar : soFar + sum[field]), 0);
  const incomeMinor = total('amountMinor', 'income');
  const expenseMinor = total('amountMinor', 'expense');
  return {
    incomeMinor,
    expenseMinor,
    profitMinor: incomeMinor - expenseMinor,
    taxCollectedMinor: total('taxMinor', 'income'),
    taxPaidMinor: total('taxMinor', 'expense'),
    count: total('count'),
  };
}

export const totalsOf = async (db: Reader, filter: EntryFilter) => addUp(await sumsBy(db, filter));

export interface CategoryTotal {
  category: Category;
  amountMinor: number;
  count: number;
}

/** Joins removed categories' sums to their successors'. The largest comes first. */
export function byCategory(sums: readonly (Sum & { categoryId: string })[], book: CategoryBook) {
  const totals = new Map<string, CategoryTotal>();
  for (const sum of sums) {
    const category = book.of(sum);
    const key = category.type + category.id;
    const { amountMinor = 0, count = 0 } = totals.get(key) ?? {};
    totals.set(key, {
      category,
      amountMinor: amountMinor + sum.amountMinor,
      count: count + sum.count,
    });
  }
  return [...totals.values()].sort((a, b) => b.amountMinor - a.amountMinor);
}
