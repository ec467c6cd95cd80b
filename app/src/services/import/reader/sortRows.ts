import type { Day } from '@tillnote/core/days';
import { countOf } from '@tillnote/core/text';
import { foreignCurrencyIn } from './amountCell';
import type { AmountAt } from './balance';
import { isHeaded, type Column, type Sheet } from './columns';
import { withoutTime } from './dateCell';
import { readDates } from './dates';
import { quoted } from './question';
import { bestOf, cellAt, type LeftOutRow, type Reading, type Row } from './statement';
import { unpaidSpotter } from './status';
import { looksLikeEntry } from './table';
import { totalSpotter } from './totalRows';
import { NO_AMOUNT } from './vocabulary/cells';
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
function moneyChecker(sheet: Sheet, money: Column[], amountAt: AmountAt, { ask }: Reading) {
  const unpaidState = unpaidSpotter(sheet, ask);
  const isTotal = totalSpotter(sheet.rows, money, amountAt);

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
    const hasAmount = amounts.some(({ signedMinor }) => signedMinor);
    const isLeftBlank = (at: number) => hasAmount && NO_AMOUNT.is(plain(cellAt(row, money[at])));
    const problem = amounts.find((each, at) => each.problem && !isLeftBlank(at))?.problem;
    if (problem) return [problem.message];
    const state = unpaidState(row);
    if (state) return [`Marked ${quoted(state)}.`, false];
    return hasAmount ? undefined : ['It has no amount.', false];
  };
}

/** Books kept by hand often date only the first row of each day. */
const takesDateAbove = (undated: Row[], { ask }: Reading) =>
  undated.length >= FEWEST_DITTO_DATES &&
  ask(
    {
      id: 'undated',
      text: `${countOf(undated.length, 'row')}, such as row ${undated[0]?.number}, have no date. When are they from?`,
      choices: [
        { value: 'above', label: 'The same day as the row above' },
        { value: 'leave', label: 'Leave them out' },
      ],
    },
    'above',
  ) === 'above';

/** The rows in another currency. If all are in the same one, the owner may take them as they are. */
async function foreignRows(rows: Row[], sheet: Sheet, money: Column[], reading: Reading) {
  const { currency, ask, pace } = reading;
  const column = bestOf(
    sheet.columns.filter((each) => isHeaded(each, 'currency') && !isHeaded(each, 'notMoney')),
    ({ index }) => -Math.abs(index - (money[0]?.index ?? 0)),
  );
  const headed = foreignCurrencyIn(money.map(({ title }) => title).join(' '), currency);
  const foreign = new Map<Row, string>();
  await pace.each('rows', rows, (row) => {
    const name =
      headed ??
      foreignCurrencyIn([column, ...money].map((each) => cellAt(row, each)).join(' '), currency);
    if (name) foreign.set(row, name);
  });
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
export async function sortRows(
  sheet: Sheet,
  money: Column[],
  amountAt: AmountAt,
  reading: Reading,
) {
  const eachRow = (work: (row: Row) => unknown) => reading.pace.each('rows', sheet.rows, work);
  const dateCell = (row: Row) => withoutTime(cellAt(row, sheet.date));
  const dateCells = new Set<string>();
  await reading.pace.each('table', sheet.rows, (row) => dateCells.add(dateCell(row)));
  const days = readDates([...dateCells].filter(Boolean), reading);

  const objectionTo = moneyChecker(sheet, money, amountAt, reading);
  const leftOut: LeftOutRow[] = [];
  const withMoney: Row[] = [];
  await eachRow((row) => {
    const objection = objectionTo(row, !!days.get(dateCell(row)));
    if (objection) leftOut.push(leaveOut(row, ...objection));
    else withMoney.push(row);
  });

  const undated = withMoney.filter((row) => !cellAt(row, sheet.date));
  const dittoes = takesDateAbove(undated, reading);
  const foreign = await foreignRows(withMoney, sheet, money, reading);
  const objectedTo = new Set(leftOut.map(({ row }) => row));
  const dated: { row: Row; date: Day }[] = [];
  let date: Day | null | undefined;
  await eachRow((row) => {
    const cell = dateCell(row);
    if (cell || !dittoes) date = days.get(cell);
    if (objectedTo.has(row.number)) return;
    if (!date)
      leftOut.push(leaveOut(row, cell ? `${quoted(cell)} is not a date.` : 'It has no date.'));
    else if (foreign.has(row))
      leftOut.push(leaveOut(row, `It is in ${foreign.get(row)}, not ${reading.currency}.`));
    else dated.push({ row, date });
  });
  return { dated, leftOut };
}
