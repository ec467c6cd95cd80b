import { ENTRY_TYPES, type EntryType } from '@tillnote/core/records';
import { Refusal } from '@tillnote/core/refusal';
import { balanceMoves, type AmountAt } from './balance';
import { isHeaded, type Column, type Sheet } from './columns';
import { quoted } from './question';
import type { Reading } from './statement';
import { HEADINGS } from './vocabulary/headings';
import { plain } from './vocabulary/wordList';

/** A column whose cells become entries. One with no type holds money both in and out. */
export interface MoneyColumn extends Column {
  type?: EntryType;
  category?: string;
}

export interface Money {
  columns: MoneyColumn[];
  balance?: Column;
  tax?: Column;
}

const ROWS_TO_JUDGE = 200;
const MOST_UNNAMED_COLUMNS = 12;

const nameOf = ({ title, index, sample }: Column) =>
  `${title ? quoted(title) : `column ${index + 1}`} (such as ${quoted(sample[0] ?? '')})`;

/** What a heading says of its column's side: "Paid in", or a category such as "Wages". */
function withSide(column: Column, { categories }: Reading): MoneyColumn {
  const [category, twin] = categories.filter(({ name }) => plain(name) === column.heading);
  if (category && !twin) return { ...column, type: category.type, category: category.name };
  // The "in" of "Amount in EUR" is not money in.
  const heading = column.heading.replace(/\b(?!paid|money|cash)(\w+) in \w{3}$/, '$1');
  const [type, other] = ENTRY_TYPES.filter((each) => isHeaded({ heading }, each));
  return other ? column : { ...column, type };
}

function askAbout(column: Column, { ask }: Reading): MoneyColumn[] {
  const holds = ask({
    id: `column ${column.index}`,
    text: `What is in ${nameOf(column)}?`,
    choices: [
      { value: 'income', label: 'Money in' },
      { value: 'expense', label: 'Money out' },
      { value: 'both', label: 'Money both in and out' },
      { value: 'other', label: 'Something else: leave it out' },
    ],
  });
  if (holds === 'other') return [];
  return [holds === 'both' ? column : { ...column, type: holds }];
}

/** By their headings: one amount, money in beside money out, or a column for each category. */
function namedColumns(numbers: Column[], reading: Reading): MoneyColumn[] {
  const sided = numbers.map((column) => withSide(column, reading));
  const has = (type: EntryType) => sided.some((column) => column.type === type);
  const paid = sided.find((column) => !column.type && isHeaded(column, 'payment'));
  if (paid && has('income') && !has('expense')) paid.type = 'expense';

  const unsided = sided.filter(({ type, holds }) => !type && holds === 'numbers');
  const amount = (['gross', 'amount', 'payment', 'total', 'price', 'net'] as const)
    .flatMap((name) => unsided.filter((column) => isHeaded(column, name)))
    .sort((a, b) => Number(isHeaded(a, 'net')) - Number(isHeaded(b, 'net')))[0];
  const sides = ENTRY_TYPES.flatMap((type) => {
    const all = sided.filter((column) => column.type === type);
    const parts = all.filter(
      (column) => !/\btotal/.test(column.heading) && !isHeaded(column, 'net'),
    );
    return parts.length > 0 ? parts : all.slice(0, 1);
  });
  const isPair = has('income') && has('expense');
  if (sides.length === 0 || (!isPair && amount && !isHeaded(amount, 'total', 'net')))
    return amount ? [amount] : [];
  if (isPair && sides.every(({ type, category }) => type === 'income' || !category)) return sides;

  const unknown = unsided.filter((column) => !isHeaded(column, 'total', 'net'));
  return [...sides, ...unknown.flatMap((column) => askAbout(column, reading))];
}

/** With no headings to go by: decimals tell money from numbering, and a balance tells the sides. */
function unnamedColumns(
  numbers: Column[],
  sheet: Sheet,
  amountAt: AmountAt,
  reading: Reading,
  named?: Column,
): Money {
  const rows = sheet.rows.slice(0, ROWS_TO_JUDGE);
  const priced = numbers.filter(({ sample }) => sample.some((cell) => /\D/.test(cell)));
  const candidates = (priced.length > 0 ? priced : numbers).slice(0, MOST_UNNAMED_COLUMNS);
  const others = (column?: Column) => candidates.filter((each) => each !== column);
  const balance =
    named ?? candidates.find((column) => balanceMoves(rows, column, others(column), amountAt));
  const amounts = others(balance);
  if (amounts.length < 2) return { columns: amounts, balance };

  const moves = [...((balance && balanceMoves(rows, balance, amounts, amountAt)) ?? [])];
  const columns = amounts.flatMap((column): MoneyColumn[] => {
    const own = moves.filter(
      ([row, move]) => Math.abs(amountAt(row, column).signedMinor) === Math.abs(move),
    );
    const isAlone = own.every(([row]) =>
      amounts.every((each) => each === column || !amountAt(row, each).signedMinor),
    );
    const [sign, otherSign] = new Set(own.map(([, move]) => Math.sign(move)));
    if (!sign || otherSign || !isAlone) return askAbout(column, reading);
    return [{ ...column, type: sign > 0 ? 'income' : 'expense' }];
  });
  return { columns, balance };
}

function feeColumns(fee: Column | undefined, { ask }: Reading): MoneyColumn[] {
  if (!fee?.sample.some((cell) => /[1-9]/.test(cell))) return [];
  const choice = ask({
    id: 'fees',
    text: `Should the fees in ${nameOf(fee)} become expenses of their own?`,
    choices: [
      { value: 'add', label: 'Yes, add them as Bank fees' },
      { value: 'leave', label: 'No, leave the fees out' },
    ],
  });
  return choice === 'add' ? [{ ...fee, type: 'expense', category: 'Bank fees' }] : [];
}

/** Works out which columns hold the money. */
export function moneyOf(sheet: Sheet, amountAt: AmountAt, reading: Reading): Money {
  const numeric = sheet.columns.filter(
    (column) => ['numbers', 'nothing'].includes(column.holds) && !isHeaded(column, 'notMoney'),
  );
  const balances = numeric.filter((column) => isHeaded(column, 'balance'));
  const taxes = numeric.filter(
    (column) => isHeaded(column, 'tax') && !isHeaded(column, 'gross', 'net'),
  );
  const fee = numeric.find(({ heading }) => HEADINGS.fee.is(heading));
  const numbers = numeric.filter((column) => ![...balances, ...taxes, fee].includes(column));

  const named = namedColumns(numbers, reading);
  const filled = numbers.filter(({ holds }) => holds === 'numbers');
  const { columns, balance } = named.some(({ holds }) => holds === 'numbers')
    ? { columns: named, balance: balances[0] }
    : unnamedColumns(filled, sheet, amountAt, reading, balances[0]);
  if (columns.length === 0) {
    if (fee) return { columns: [fee] };
    throw new Refusal('No column of amounts was found. Each row needs a date and an amount.');
  }
  const isMultiplied = (column: Column) =>
    isHeaded(column, 'quantity') && column.sample.some((cell) => cell !== '1');
  if (
    columns.some((column) => isHeaded(column, 'price') && !isHeaded(column, 'total')) &&
    sheet.columns.some(isMultiplied)
  ) {
    throw new Refusal('That file has a price and a quantity but no total. Add a Total column.');
  }
  return { columns: [...columns, ...feeColumns(fee, reading)], balance, tax: taxes[0] };
}
