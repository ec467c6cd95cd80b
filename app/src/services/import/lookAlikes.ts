import type { Day } from '@tillnote/core/days';
import type { EntryType } from '@tillnote/core/records';

interface Dated {
  type: EntryType;
  amountMinor: number;
  date: Day;
}

/** A bank books a payment up to a long weekend after it was made. */
export const LOOK_ALIKE_DAYS = 4;
const DAY_MS = 86_400_000;

const sumKey = ({ type, amountMinor }: Dated) => `${type} ${amountMinor}`;
const dayKey = (entry: Dated, offset = 0) =>
  `${sumKey(entry)} ${Date.parse(entry.date) / DAY_MS + offset}`;

/** Pairs rows with entries of the same amount on a near day, the nearest first and each only once. */
export function pairLookAlikes<Row extends Dated>(rows: Row[], entries: Dated[]): Map<Row, Day> {
  const unpaired = new Map<string, Day[]>();
  for (const entry of entries) {
    const days = unpaired.get(dayKey(entry)) ?? [];
    days.push(entry.date);
    unpaired.set(dayKey(entry), days);
  }
  const sums = new Set(entries.map(sumKey));
  const suspects = rows.filter((row) => sums.has(sumKey(row)));
  const pairs = new Map<Row, Day>();
  for (let gap = 0; gap <= LOOK_ALIKE_DAYS; gap++) {
    for (const row of suspects.filter((each) => !pairs.has(each))) {
      const day = unpaired.get(dayKey(row, -gap))?.pop() ?? unpaired.get(dayKey(row, gap))?.pop();
      if (day) pairs.set(row, day);
    }
  }
  return pairs;
}
