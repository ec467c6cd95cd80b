import { ALL_TIME, monthOf, type Day, type DayRange, type Month } from '@tillnote/core/days';
import type { EntryType, PaymentMethod } from '@tillnote/core/records';
import sql, { raw } from 'sql-template-tag';
import type { CategoryBook } from './categoryBook';
import type { Reader } from './database';
import { needsEntries, whereFiltered, type EntryFilter } from './entryFilter';
import { selectObjects } from './plainSql';
import type { Category } from './schema';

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

const GROUPINGS: Record<keyof Groupings, string> = {
  date: 'date',
  month: 'substr(date, 1, 7)',
  categoryId: 'category_id',
  paymentMethod: "nullif(payment_method, '')",
};

const isWholeMonths = ({ from, to }: DayRange) => from.endsWith('-01') && to === monthOf(to).to;

/** The smallest table that holds the answer, so that time follows the days and not the entries. */
function sourceFor(filter: EntryFilter, groupings: (keyof Groupings)[]) {
  if (needsEntries(filter)) return 'entries';
  const isFiled = !!filter.category || filter.paymentMethod !== undefined;
  if (!isFiled && groupings.every((name) => name === 'date' || name === 'month')) return 'day_sums';
  const needsDays = groupings.includes('date') || !isWholeMonths(filter.range ?? ALL_TIME);
  return needsDays ? 'category_day_sums' : 'category_month_sums';
}

/** Every figure in the app comes from here: one row for each type in each group. */
export function sumsBy<Grouping extends keyof Groupings = never>(
  db: Reader,
  filter: EntryFilter,
  ...groupings: Grouping[]
): Promise<(Sum & Pick<Groupings, Grouping>)[]> {
  const table = sourceFor(filter, groupings);
  const groups = Object.fromEntries(groupings.map((name) => [name, GROUPINGS[name]]));
  const fields = {
    ...groups,
    type: 'type',
    amountMinor: 'sum(amount_minor)',
    taxMinor: 'coalesce(sum(tax_minor), 0)',
    count: table === 'entries' ? 'count(*)' : 'sum(count)',
  };
  const where = whereFiltered(filter, table);
  const groupBy = raw([...Object.values(groups), 'type'].join());
  return selectObjects(db, fields, sql`from ${raw(table)} where ${where} group by ${groupBy}`);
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
