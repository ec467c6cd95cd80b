import type { Day, DayRange } from '@tillnote/core/days';
import type { EntryType, PaymentMethod, ReceiptItem } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { Pace } from '../pace';
import type { Ask } from './question';

/** The device's day and locale, and the ledger's currency and categories. */
export type Setting = AiContext;
export type Reading = Setting & { ask: Ask; pace: Pace };

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface ReadEntry {
  row: number;
  type: EntryType;
  amountMinor: number;
  date: Day;
  note: string;
  payee: string;
  /** As the file names it, or empty. */
  category: string;
  paymentMethod: PaymentMethod | null;
  taxMinor: number | null;
  /** Only a file that Tillnote exported has these. */
  exportedId?: string;
  items?: ReceiptItem[];
}

export interface LeftOutRow {
  row: number;
  text: string;
  reason: string;
  /** False for a row that is rightly no entry, such as a total. */
  isUnreadable: boolean;
}

export interface Statement {
  entries: ReadEntry[];
  leftOut: LeftOutRow[];
}

export const cellAt = ({ cells }: Row, column?: { index: number }) =>
  (column && cells[column.index]?.trim()) ?? '';

export function rangeOf(rows: { date: Day }[]): DayRange | undefined {
  const days = [...new Set(rows.map(({ date }) => date))].sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : undefined;
}

/** A long file says the same things over and over, and each is worked out once. */
export function remembered<Value>(work: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string) => {
    if (!known.has(text)) known.set(text, work(text));
    return known.get(text) as Value;
  };
}

export function countBy<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

export const mostCommon = <Value>(values: Value[]): Value | undefined =>
  [...countBy(values)].sort(([, a], [, b]) => b - a)[0]?.[0];

/** The first of those that score highest. */
export function bestOf<Value>(values: readonly Value[], score: (value: Value) => number) {
  const scores = values.map(score);
  return values[scores.indexOf(Math.max(...scores))];
}
