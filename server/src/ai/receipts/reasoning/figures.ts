import { certaintyOfDigits, type Print } from '../print';
import { moneyText, NUMBER } from './moneyText';

/** A number on the receipt that could be money, in the receipt's own smallest unit. */
export interface Figure {
  /** Null unless it is printed as this receipt prints its prices. */
  value: number | null;
  /** What it could be if a mark was lost or a sign was read as a digit. */
  guesses: number[];
  isNegative: boolean;
  certainty: number;
  start: number;
}

const MAX_DIGITS = 10;

function guessesAt(digits: string, tail: number, decimals: number): string[] {
  const asWhole = digits + '0'.repeat(decimals);
  if (tail === 0) return [asWhole, digits];
  if (tail < decimals) return [digits + '0'.repeat(decimals - tail)];
  if (decimals === 0) return [digits.slice(0, -tail), digits + '0'.repeat(Math.max(3 - tail, 0))];
  const withoutStrayDigit = digits.slice(0, -2) + digits.slice(-1);
  return [digits.slice(0, decimals - tail), withoutStrayDigit, asWhole];
}

function read(number: string, decimals: number): Pick<Figure, 'value' | 'guesses'> {
  const groups = (decimals === 0 ? number.replace(/(?<=\d{3})[.,]00$/, '') : number).split(/\D+/);
  const digits = groups.join('');
  const tail = groups.length > 1 ? (groups.at(-1)?.length ?? 0) : 0;
  const isGrouped = groups.slice(1, -1).every(({ length }) => length === 3 || length === 2);
  if (!isGrouped || digits.length > MAX_DIGITS) return { value: null, guesses: [] };

  if (tail !== decimals && (decimals > 0 || tail !== 3)) {
    return { value: null, guesses: [...new Set(guessesAt(digits, tail, decimals).map(Number))] };
  }
  return /[:-]|\d \d\d ?$/.test(number)
    ? { value: null, guesses: [Number(digits)] }
    : { value: Number(digits), guesses: [] };
}

export function figuresIn(row: Print, decimals: number): Figure[] {
  const text = moneyText(row.text);
  return [...text.matchAll(NUMBER)].map(({ 0: number, index: start }) => ({
    ...read(number.trim(), decimals),
    isNegative:
      /(?<!--)-[^\s\d]{0,3}$|(?<!\S)- [$€£]?$/.test(text.slice(0, start)) ||
      /^-(?![-\w]{2}|-)/.test(text.slice(start + number.length)),
    certainty: certaintyOfDigits({ ...row, text }, start, number.length),
    start,
  }));
}

/** How many decimals the receipt's prices have, which need not be as many as the ledger's. */
export function decimalsPrinted(rows: Print[], ledgerDigits: number): number {
  const lastNumbers = rows.flatMap(({ text }) => moneyText(text).match(NUMBER)?.slice(-2) ?? []);
  const countWith = (tail: RegExp) => lastNumbers.filter((number) => tail.test(number)).length;
  const [two, three] = [countWith(/[.,] ?\d\d$/), countWith(/[.,] ?\d{3}$/)];
  if (ledgerDigits === 3 && three > 0 && three >= two) return 3;
  if (ledgerDigits === 0) return two > Math.max(three, 1) ? 2 : 0;
  return two > 0 ? 2 : Math.min(countWith(/[.,]\d$/), 1);
}
