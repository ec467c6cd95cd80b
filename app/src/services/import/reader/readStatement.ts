import { MAX_AMOUNT_MINOR } from '@tillnote/core/limits';
import { decimalMarkIn, readAmount, type CellAmount } from './amountCell';
import type { AmountAt } from './balance';
import { isHeaded, sheetOf, type Sheet } from './columns';
import { detailsReader } from './details';
import { opposite, sideFinder } from './direction';
import { moneyOf } from './money';
import { interview, NeedsAnswer, type Answers, type Question } from './question';
import { leaveOut, sortRows } from './sortRows';
import {
  cellAt,
  type ReadEntry,
  type Reading,
  type Row,
  type Setting,
  type Statement,
} from './statement';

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
  const known = new Map<string, CellAmount>();
  return (row, column) => {
    const cell = cellAt(row, column);
    const amount = known.get(cell) ?? readAmount(cell, conventions);
    known.set(cell, amount);
    return amount;
  };
}

function readEntries(sheet: Sheet, reading: Reading): Omit<Statement, 'settled'> {
  const amountAt = amountReader(sheet, reading);
  const { columns, balance, tax } = moneyOf(sheet, amountAt, reading);
  const { dated, leftOut } = sortRows(sheet, columns, amountAt, reading);
  const detailsOf = detailsReader(sheet, reading.minorDigits);
  const sources = columns.map((column) => {
    const rows = [...dated.keys()].filter((row) => amountAt(row, column).signedMinor !== 0);
    const sideOf = sideFinder({ sheet, rows, column, balance, amountAt, reading });
    return { column, sideOf, isBeforeTax: isHeaded(column, 'net') };
  });

  const entries: ReadEntry[] = [];
  for (const [row, date] of dated) {
    const details = detailsOf(row);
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
          ...details,
          row: row.number,
          date,
          type: signedMinor > 0 ? side : opposite(side),
          amountMinor,
          category:
            (filled.length === 1 && details.category) || (column.category ?? details.category),
          taxMinor: (taxMinor ?? 0) <= amountMinor ? taxMinor : null,
        });
      }
    }
  }
  return { entries, leftOut: leftOut.sort((a, b) => a.row - b.row) };
}

/** Reads a bank statement or a shop's book into entries, or gives the next thing to ask. */
export function readStatement(
  rows: Row[],
  setting: Setting,
  answers: Answers = {},
): Statement | { question: Question } {
  const { ask, settled } = interview(answers);
  try {
    return { ...readEntries(sheetOf(rows), { ...setting, ask }), settled };
  } catch (error) {
    if (error instanceof NeedsAnswer) return { question: error.question };
    throw error;
  }
}
