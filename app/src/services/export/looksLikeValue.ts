import { toAsciiDigits } from '@tillnote/core/money/digits';

const CONSTANT =
  /^\s*(true|false|wahr|falsch|vrai|faux|verdadei?ro|vero|falso|(on)?waar|#[a-z/0]+[!?]?)\s*$/i;
const FIGURES_AND_MARKS = /[\d\s.,:/%()$£€¥+\-٫٬]+/;
/** Of times and exponents, and the short months that are Excel's own. */
const OTHER_WORDS = ['', 'am', 'pm', 'e', 't', 'sept', 'mrz'];

const wordsOf = (text: string) => toAsciiDigits(text).toLowerCase().split(FIGURES_AND_MARKS);

function wordsOfDates(locale: string): string[] {
  const formats = (['short', 'long'] as const).flatMap((month) => [
    new Intl.DateTimeFormat(locale, { month }),
    new Intl.DateTimeFormat(locale, { day: 'numeric', month, year: 'numeric' }),
  ]);
  const months = Array.from({ length: 12 }, (_, month) => new Date(2000, month, 15));
  return formats.flatMap((each) => months.flatMap((day) => wordsOf(each.format(day))));
}

const wordsByLocale = new Map<string, Set<string>>();

function wordsInValues(locale: string): Set<string> {
  const words =
    wordsByLocale.get(locale) ?? new Set([...OTHER_WORDS, ...['en', locale].flatMap(wordsOfDates)]);
  wordsByLocale.set(locale, words);
  return words;
}

/** Such as 007, 1/2, TRUE or "3. Mai", which a spreadsheet in that language or English rewrites. */
export function looksLikeValue(text: string, locale: string): boolean {
  if (CONSTANT.test(text)) return true;
  if (!/\d/.test(toAsciiDigits(text))) return false;
  const known = wordsInValues(locale);
  return wordsOf(text).every((word) => known.has(word));
}
