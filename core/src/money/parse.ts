import { MAX_AMOUNT_MINOR } from '../limits';
import { findCurrency } from './currency';
import { toAsciiDigits } from './digits';
import { decimalMarkOf, toDecimalText } from './format';

export type AmountProblem =
  'empty' | 'unreadable' | 'ambiguous' | 'tooManyDecimals' | 'zero' | 'negative' | 'tooLarge';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; problem: AmountProblem; message: string };

/** `decimalMark` stands in for the locale's where the text's own source settles it. */
export type AmountConventions = { minorDigits: number } & (
  { locale: string } | { decimalMark: '.' | ',' }
);

const MAX_TEXT_LENGTH = 64;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_SIGN = /^[a-z]{0,3}[$£¤¥֏؋৳฿៛₠-⃀￥＄円元원][a-z]{0,2}$/i;
const CURRENCY_WORD =
  /^(r|rm|rp|rs|kr|zł|kč|ft|lei|fr|s\/|ksh|tsh|ush|tl|лв|грн|руб|[\u0621-\u06d3.]+)\.?$/i;
const GROUPED = /^[1-9]\d{0,2}(?:([., ])\d{3}(?:\1\d{3})*|(?:,\d{2})+,\d{3})$/;

const namesCurrency = (text: string) =>
  CURRENCY_SIGN.test(text) || CURRENCY_WORD.test(text) || !!findCurrency(text.toUpperCase());

function tidy(text: string): string {
  return toAsciiDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s'’٬]+/g, ' ')
    .replace(/[٫．。]/g, '.')
    .replace(/[，،]/g, ',')
    .trim();
}

/** The digits and marks alone, or null when something other than a currency stands beside them. */
function withoutCurrency(text: string): string | null {
  const [, before = '', figure = '', after = ''] =
    /^(\D*?(?:[a-z]\.)?) ?([.,]?\d(?:[\d., ]*\d)?)[.,]? ?(\D*)$/i.exec(text) ?? [];
  return figure && [before, after].every((side) => !side || namesCurrency(side)) ? figure : null;
}

function splitFigure(figure: string, minorDigits: number, decimalMark: string) {
  const [, whole = figure, mark = '', decimals = ''] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];
  const wholeIsSound = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark || '.'));
  const asDecimal = wholeIsSound ? { whole: whole.replace(/\D/g, ''), decimals } : null;
  const asGrouped = GROUPED.test(figure)
    ? { whole: figure.replace(/\D/g, ''), decimals: '' }
    : null;
  if (!mark || !asDecimal || !asGrouped) return asDecimal ?? asGrouped ?? 'unreadable';

  // One mark before three digits, such as 1.250, reads both ways.
  if (minorDigits === 0) return asGrouped;
  if (mark === decimalMark) return asDecimal;
  return minorDigits < 3 ? asGrouped : 'ambiguous';
}

function readMinorUnits(text: string, minorDigits: number, mark: string): number | AmountProblem {
  const tidied = tidy(text);
  if (!tidied) return 'empty';
  if (tidied.length > MAX_TEXT_LENGTH) return 'unreadable';
  if (/^\D*[-−]\D*\d[^-]*$/.test(tidied)) return 'negative';
  const figure = withoutCurrency(tidied);
  const parts = figure === null ? 'unreadable' : splitFigure(figure, minorDigits, mark);
  if (typeof parts === 'string') return parts;

  // Surplus zeros lose nothing, unless there are three decimals: 12.500 may mean thousands.
  const surplus = parts.decimals.slice(minorDigits);
  if (surplus && (/[1-9]/.test(surplus) || parts.decimals.length === 3)) return 'tooManyDecimals';
  const minor = Number(parts.whole + parts.decimals.slice(0, minorDigits).padEnd(minorDigits, '0'));
  if (minor === 0) return 'zero';
  return minor > MAX_AMOUNT_MINOR ? 'tooLarge' : minor;
}

function explain(problem: AmountProblem, minorDigits: number, mark: string): string {
  const written = (amountMinor: number) => toDecimalText(amountMinor, minorDigits, mark);
  switch (problem) {
    case 'empty':
      return 'Enter an amount.';
    case 'unreadable':
      return `That is not an amount. Type a number such as ${written(1250)}.`;
    case 'ambiguous':
      return `That could be thousands or decimals. Use "${mark}" before decimals and no other mark.`;
    case 'tooManyDecimals':
      return minorDigits === 0
        ? 'This currency has no decimals.'
        : `This currency has at most ${minorDigits} decimals.`;
    case 'zero':
      return 'The amount must be more than zero.';
    case 'negative':
      return 'Leave out the minus sign.';
    case 'tooLarge':
      return `The largest amount is ${written(MAX_AMOUNT_MINOR)}.`;
  }
}

/** Reads an amount as people type or paste it. It never rounds and never guesses. */
export function parseAmount(text: string, conventions: AmountConventions): ParsedAmount {
  const { minorDigits } = conventions;
  const mark =
    'decimalMark' in conventions ? conventions.decimalMark : decimalMarkOf(conventions.locale);
  const result = readMinorUnits(text, minorDigits, mark);
  return typeof result === 'number'
    ? { ok: true, amountMinor: result }
    : { ok: false, problem: result, message: explain(result, minorDigits, mark) };
}
