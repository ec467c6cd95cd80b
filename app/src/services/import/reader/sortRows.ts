import type { Day } from '@tillnote/core/days';
import { countOf } from '@tillnote/core/text';
import { foreignCurrencyIn } from './amountCell';
import type { AmountAt } from './balance';
import { isHeaded, type Column, type Sheet } from './columns';
import { readDates } from './dates';
import { quoted } from './question';
import { cellAt, type LeftOutRow, type Reading, type Row } from './statement';
import { looksLikeEntry } from './table';
import { BALANCE_LINES, NEVER_PAID, TOTAL_WORDS } from './vocabulary/cells';
import { plain } from './vocabulary/wordList';

const FEWEST_DITTO_DATES = 3;
const MOST_SHOWN = 200;

export const leaveOut = (
  { number, cells }: Row,
  reason: string,
  isUnreadable = true,
): LeftOutRow => ({
  row: number,
  text: cells
    .filter((cell) => cell.trim())
    .join(' · ')
    .slice(0, MOST_SHOWN),
  reason,
  isUnreadable,
});

/** A dated "Total" may be a petrol station or a day's takings, so there the sum must prove it. */
function totalSpotter(money: Column[], amountAt: AmountAt) {
  const sums = money.map((column) => ({ column, overall: 0, sinceLast: 0 }));
  let rowsAdded = 0;
  return (row: Row, isDated: boolean): boolean => {
    const words = plain(row.cells.join(' '));
    const addsUp = sums.every(({ column, overall, sinceLast }) =>
      [0, overall, sinceLast].includes(amountAt(row, column).signedMinor),
    );
    const isProven = addsUp && rowsAdded > 1;
    const isBareSum = isProven && !isDated && !/[a-z]{4}/.test(words);
    const isTotal =
      BALANCE_LINES.isIn(words) || (TOTAL_WORDS.isIn(words) && (isProven || !isDated)) || isBareSum;
    for (const sum of sums) {
      const amount = isTotal ? 0 : amountAt(row, sum.column).signedMinor;
      sum.overall += amount;
      sum.sinceLast = isTotal ? 0 : sum.sinceLast + amount;
    }
    if (!isTotal) rowsAdded++;
    return isTotal;
  };
}

/** Books kept by hand often date only the first row of each day. */
const takesDateAbove = (undated: Row[], { ask }: Reading) =>
  undated.length >= FEWEST_DITTO_DATES &&
  ask({
    id: 'undated',
    text: `${countOf(undated.length, 'row')}, such as row ${undated[0]?.number}, have no date. When are they from?`,
    choices: [
      { value: 'above', label: 'The same day as the row above' },
      { value: 'leave', label: 'Leave them out' },
    ],
  }) === 'above';

/** The rows in another currency. If all are in the same one, the owner may take them as they are. */
function foreignRows(rows: Row[], sheet: Sheet, money: Column[], { currency, ask }: Reading) {
  const column = sheet.columns.find(
    (each) => isHeaded(each, 'currency') && !isHeaded(each, 'notMoney'),
  );
  const headed = foreignCurrencyIn(money.map(({ title }) => title).join(' '), currency);
  const foreign = new Map<Row, string>();
  for (const row of rows) {
    const name =
      headed ??
      foreignCurrencyIn([column, ...money].map((each) => cellAt(row, each)).join(' '), currency);
    if (name) foreign.set(row, name);
  }
  const [name, another] = new Set(foreign.values());
  if (!name || another || foreign.size < rows.length) return foreign;
  ask({
    id: 'currency',
    text: `This file is in ${name} and the ledger is in ${currency}. Amounts are never converted.`,
    choices: [{ value: 'same', label: `Take the figures as ${currency}` }],
  });
  return new Map<Row, string>();
}

/** Parts the rows that are entries, each with its day, from those that are not, each with why. */
export function sortRows(sheet: Sheet, money: Column[], amountAt: AmountAt, reading: Reading) {
  const dateCell = (row: Row) => cellAt(row, sheet.date);
  const days = readDates(sheet.rows.map(dateCell), reading);
  const status = sheet.columns.find((column) => isHeaded(column, 'status'));
  const isTotal = totalSpotter(money, amountAt);
  const leftOut: LeftOutRow[] = [];

  const withMoney = sheet.rows.filter((row) => {
    const amounts = money.map((column) => amountAt(row, column));
    const isDated = !!days.get(dateCell(row));
    const isTitle = !isDated && !money.some((column) => /\d/.test(cellAt(row, column)));
    if (isTitle && !looksLikeEntry(row.cells.flatMap((cell) => cell.split(/[;,\t]/, MOST_SHOWN))))
      return false;
    const problem = amounts.find((each) => each.problem)?.problem;
    const reject = (reason: string, isUnreadable?: boolean) =>
      !leftOut.push(leaveOut(row, reason, isUnreadable));
    const mayBeTotal = !isTitle && !(sheet.isOwnExport && isDated);
    if (mayBeTotal && isTotal(row, isDated)) return reject('A total or a balance.', false);
    if (isTitle || sheet.overflows(row))
      return reject('Its columns do not line up with the others.');
    if (problem) return reject(problem.message);
    if (NEVER_PAID.is(plain(cellAt(row, status))))
      return reject(`Marked ${quoted(cellAt(row, status))}.`, false);
    return (
      amounts.some(({ signedMinor }) => signedMinor !== 0) || reject('It has no amount.', false)
    );
  });

  const dittoes = takesDateAbove(
    withMoney.filter((row) => !dateCell(row)),
    reading,
  );
  const foreign = foreignRows(withMoney, sheet, money, reading);
  const candidates = new Set(withMoney);
  const dated = new Map<Row, Day>();
  let day: Day | null | undefined;
  for (const row of sheet.rows) {
    const cell = dateCell(row);
    if (cell || !dittoes) day = days.get(cell);
    if (!candidates.has(row)) continue;
    if (!day)
      leftOut.push(leaveOut(row, cell ? `${quoted(cell)} is not a date.` : 'It has no date.'));
    else if (foreign.has(row))
      leftOut.push(leaveOut(row, `It is in ${foreign.get(row)}, not ${reading.currency}.`));
    else dated.set(row, day);
  }
  return { dated, leftOut };
}
