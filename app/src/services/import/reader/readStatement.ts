import type { Day } from '@tillnote/core/days';
import { MAX_AMOUNT_MINOR } from '@tillnote/core/limits';
import { countOf } from '@tillnote/core/text';
import { decimalMarkIn, hasSpareZeros, readAmount } from './amountCell';
import type { AmountAt } from './balance';
import { isHeaded, sheetsOf, type Sheet } from './columns';
import { detailsReader } from './details';
import { opposite, sideFinder, type SideOf } from './direction';
import { moneyOf, type MoneyColumn } from './money';
import type { Ask } from './question';
import { leaveOut, sortRows } from './sortRows';
import {
  cellAt,
  remembered,
  type ReadEntry,
  type Reading,
  type Row,
  type Setting,
  type Statement,
} from './statement';
import { MAX_IMPORT_ROWS, tooBig } from './table';

/** An amount and its fee in every row. */
const MAX_AMOUNTS = 2 * MAX_IMPORT_ROWS;

function amountReader({ columns }: Sheet, setting: Setting): AmountAt {
  const cells = columns
    .filter(
      (column) => column.holds === 'numbers' && !isHeaded(column, 'notMoney', 'note', 'category'),
    )
    .flatMap(({ sample }) => sample);
  const conventions = {
    minorDigits: setting.minorDigits,
    decimalMark: decimalMarkIn(cells, setting),
  };
  const isPadded = hasSpareZeros(cells.filter((cell) => /[.,]/.test(cell)));
  const read = remembered((cell) =>
    readAmount(isPadded ? cell.replace(/([.,]\d\d)0$/, '$1') : cell, conventions),
  );
  const readMinor = remembered((cell) => readAmount(cell, { ...conventions, minorDigits: 0 }));
  const readers = columns.map((column) =>
    isHeaded(column, 'minorUnits') && !/[.,]/.test(column.sample.join('')) ? readMinor : read,
  );
  return (row, column) => (readers[column?.index ?? -1] ?? read)(cellAt(row, column));
}

/** With a column for each category, one row makes many entries. */
function checkAmountCount({ rows }: Sheet, columns: MoneyColumn[]): void {
  let count = 0;
  for (const row of rows) {
    count += columns.filter((column) => /[1-9]/.test(cellAt(row, column))).length;
    if (count > MAX_AMOUNTS) throw tooBig(countOf(MAX_AMOUNTS, 'amount'));
  }
}

async function readSheet(sheet: Sheet, reading: Reading): Promise<Statement> {
  const amountAt = amountReader(sheet, reading);
  const { columns, balance, tax } = moneyOf(sheet, amountAt, reading);
  checkAmountCount(sheet, columns);
  const { dated, leftOut } = await sortRows(sheet, columns, amountAt, reading);
  const detailsOf = detailsReader(sheet, reading.minorDigits);
  const sources: { column: MoneyColumn; sideOf: SideOf; isBeforeTax: boolean }[] = [];
  for (const column of columns) {
    const rows: Row[] = [];
    await reading.pace.each('rows', dated, ({ row }) => {
      if (amountAt(row, column).signedMinor !== 0) rows.push(row);
    });
    const sideOf = await sideFinder({ sheet, rows, column, balance, amountAt, reading });
    sources.push({ column, sideOf, isBeforeTax: isHeaded(column, 'net') });
  }

  const entries: ReadEntry[] = [];
  function addEntriesOf({ row, date }: { row: Row; date: Day }) {
    const { note, payee, category, paymentMethod, ...exported } = detailsOf(row);
    const filled = sources.filter(({ column }) => amountAt(row, column).signedMinor !== 0);
    // One tax figure cannot be shared out between a row's several amounts.
    const hasTax = filled.length === 1 && cellAt(row, tax) && !amountAt(row, tax).problem;
    const taxMinor = hasTax ? Math.abs(amountAt(row, tax).signedMinor) : null;
    for (const { column, sideOf, isBeforeTax } of filled) {
      const { signedMinor } = amountAt(row, column);
      const amountMinor = Math.abs(signedMinor) + (isBeforeTax ? (taxMinor ?? 0) : 0);
      const side = sideOf(row);
      if (!side) leftOut.push(leaveOut(row, 'It does not say whether it is money in or out.'));
      else if (amountMinor > MAX_AMOUNT_MINOR)
        leftOut.push(leaveOut(row, 'The amount is too large.'));
      else {
        entries.push({
          row: row.number,
          date,
          type: signedMinor > 0 ? side : opposite(side),
          amountMinor,
          note,
          payee,
          category: (filled.length === 1 && category) || (column.category ?? category),
          paymentMethod,
          taxMinor: (taxMinor ?? 0) <= amountMinor ? taxMinor : null,
          ...exported,
        });
      }
    }
  }
  await reading.pace.each('entries', dated, addEntriesOf);
  return { entries, leftOut };
}

/** Keeps the questions about one side of a cash book apart from those about the other. */
const askOn =
  (side: string, ask: Ask): Ask =>
  ({ id, text, choices }, assumed) =>
    ask({ id: `${side} ${id}`, text: `On the ${side}: ${text}`, choices }, assumed);

/** Reads a bank statement or a shop's book into entries. */
export async function readStatement(rows: Row[], reading: Reading): Promise<Statement> {
  const parts: Statement[] = [];
  for (const sheet of await sheetsOf(rows, reading.pace)) {
    const ask = sheet.isOneSide ? askOn(parts[0] ? 'right' : 'left', reading.ask) : reading.ask;
    parts.push(await readSheet(sheet, { ...reading, ask }));
  }
  return {
    entries: parts.flatMap(({ entries }) => entries),
    leftOut: parts.flatMap(({ leftOut }) => leftOut).sort((a, b) => a.row - b.row),
  };
}
