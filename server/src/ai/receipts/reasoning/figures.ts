import { certaintyOfDigits, type Print } from '../print';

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

const NOT_MONEY = new RegExp(
  [
    /\d{1,2}(?:[.,]\d{1,4})? ?%/, // a rate
    /\b\d{1,4}([/-])\d{1,2}\1\d{2,4}|\b\d{1,2}\.\d{1,2}\.\d{2,4}/, // a date
    /\b\d{1,2}:\d\d(?::\d\d| ?[ap]m?\b)/, // a time
    /[#*x]{3,20} ?\d{4}\b|#\d{1,20}/, // a card's or an order's number
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);

// Spaces may group thousands (1 250,00) or follow a decimal mark (10. 20).
const NUMBER =
  /(?:(?<![\d.,])\d{1,3}(?: \d{3})+(?!\d|\.\d)|\d+|(?<![\p{L}\d.])(?=\.\d\d\b))(?:(?: ?[.,] ?(?=\d\d)|[.,':-])\d+)*/gu;

/** Keeps every character in its place, so that certainties still line up. */
function moneyText(text: string): string {
  return text
    .replace(/(?<=\d[.,][\dOo]?)[Oo]|[Oo](?=[.,] ?\d\d\b)|(?<=\d)[Oo](?=\d)/g, '0')
    .replace(/(?<=\d[.,]\d)S\b/g, '5')
    .replace(NOT_MONEY, (match) => ' '.repeat(match.length));
}

function read(number: string, decimals: number): Pick<Figure, 'value' | 'guesses'> {
  const groups = number.split(/\D+/);
  const digits = Number(groups.join(''));
  const tail = groups.length > 1 ? (groups.at(-1)?.length ?? 0) : 0;
  const isGrouped = groups.slice(1, -1).every(({ length }) => length === 3 || length === 2);
  const hasOddMark = /[:-]/.test(number);
  const withoutLast = (count: number) => Number(groups.join('').slice(0, -count));
  const sure = (value: number) =>
    hasOddMark ? { value: null, guesses: [value] } : { value, guesses: [] };

  if (!isGrouped || groups.join('').length > MAX_DIGITS) return { value: null, guesses: [] };
  if (tail === decimals || (decimals === 0 && tail === 3)) return sure(digits);
  if (decimals === 0) {
    return { value: null, guesses: [withoutLast(tail), digits * 10 ** Math.max(3 - tail, 0)] };
  }
  if (tail === 0) return { value: null, guesses: [digits * 10 ** decimals, digits] };
  if (tail < decimals) return { value: null, guesses: [digits * 10 ** (decimals - tail)] };
  return { value: null, guesses: [withoutLast(tail - decimals), digits * 10 ** decimals] };
}

export function figuresIn(row: Print, decimals: number): Figure[] {
  const text = moneyText(row.text);
  return [...text.matchAll(NUMBER)].map(({ 0: number, index: start }) => ({
    ...read(number, decimals),
    isNegative:
      /(?<!--)-[^\s\d]{0,3}$|(?<!\S)- [$€£]?$/.test(text.slice(0, start)) ||
      /^-(?!-)/.test(text.slice(start + number.length)),
    certainty: certaintyOfDigits(row, start, number.length),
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
  return two > 0 ? 2 : 0;
}
