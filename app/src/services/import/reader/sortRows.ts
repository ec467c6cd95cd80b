import type { Day } from '@tillnote/core/days';
import { countOf } from '@tillnote/core/text';
import { foreignCurrencyIn } from './amountCell';
import type { AmountAt } from './balance';
import { isHeaded, type Column, type Sheet } from './columns';
import { readDates } from './dates';
import { quoted } from './question';
import { cellAt, type LeftOutRow, type Reading, type Row } from './statement';
import { looksLikeEntry } from './table';
import { totalSpotter } from './totalRows';
import { NEVER_PAID } from './vocabulary/cells';
import { plain } from './vocabulary/wordList';

const FEWEST_DITTO_DATES = 3;
const MOST_SHOWN = 200;
const MISALIGNED = 'Its columns do not line up with the others.';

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

type Objection = [reason: string, isUnreadable?: boolean];

/** Makes the check of a row's money, which says why the row is no entry if it is none. */
function moneyChecker(sheet: Sheet, money: Column[], amountAt: AmountAt) {
  const status = sheet.columns.find((column) => isHeaded(column, 'status'));
  const isTotal = totalSpotter(money, amountAt);

  return (row: Row, isDated: boolean): Objection | undefined => {
    const isFilled = (column: Column) => !['', column.title].includes(cellAt(row, column));
    const hasDigits = (column: Column) => isFilled(column) && /\d/.test(cellAt(row, column));
    if (!isDated && !money.some(hasDigits) && !(hasDigits(sheet.date) && money.some(isFilled))) {
      const resplit = row.cells.flatMap((cell) => cell.split(/[;,\t]/, sheet.columns.length));
      return looksLikeEntry(resplit) ? [MISALIGNED] : ['A heading or a remark.', false];
    }
    if (!(sheet.isOwnExport && isDated) && isTotal(row, isDated))
      return ['A total or a balance.', false];
    if (sheet.overflows(row)) return [MISALIGNED];

    const amounts = money.map((column) => amountAt(row, column));
    const problem = amounts.find((each) => each.problem)?.problem;
    if (problem) return [problem.message];
    const state = cellAt(row, status);
    if (state && NEVER_PAID.is(plain(state))) return [`Marked ${quoted(state)}.`, false];
    return amounts.some(({ signedMinor }) => signedMinor)
      ? undefined
      : ['It has no amount.', false];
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
  const objectionTo = moneyChecker(sheet, money, amountAt);
  const leftOut: LeftOutRow[] = [];
  const withMoney: Row[] = [];
  for (const row of sheet.rows) {
    const objection = objectionTo(row, !!days.get(dateCell(row)));
    if (objection) leftOut.push(leaveOut(row, ...objection));
    else withMoney.push(row);
  }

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
