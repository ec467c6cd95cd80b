import { dateOrderOf } from '@tillnote/core/dateOrder';
import { toAsciiDigits } from '@tillnote/core/money/digits';
import { fold } from '@tillnote/core/text';
import type { AiContext } from '@tillnote/core/wire/ai';
import { listOf, wordsOf } from '../../categories/phrases';
import { CARDINALS, ORDINALS } from '../../sentences/vocabulary/numbers';
import { tooTangled } from '../unanswerable';
import { MONTHS, PERIOD_WORDS, SEASONS, WEEKDAYS } from '../vocabulary/calendar';
import { CUES } from '../vocabulary/cues';
import { IDIOMS } from '../vocabulary/idioms';
import { OUT_OF_SCOPE } from '../vocabulary/outOfScope';
import { SHORTHAND } from '../vocabulary/shorthand';
import { ALIASES } from './categoryNames';
import { mendSpelling } from './spelling';
import { joinSpokenNumbers } from './spokenNumbers';

const MOST_WORDS = 40;

const KNOWN_WORDS = new Set(
  [
    ...MONTHS,
    ...WEEKDAYS,
    PERIOD_WORDS,
    ...Object.values(CUES),
    ...Object.keys(SEASONS),
    ...CARDINALS.keys(),
    ...ORDINALS.keys(),
    ...Object.values(OUT_OF_SCOPE),
    ...ALIASES.map(([phrase]) => phrase),
  ].flatMap(wordsOf),
);

const MONTH_START = MONTHS.map((month) => month.slice(0, 3)).join('|');
const RANGE_DASH = new RegExp(
  `(?<=\\d(?:st|nd|rd|th)?|\\b(?:${MONTH_START})[a-z]{0,6}) ?[-–] ?(?=\\d|q\\d|${MONTH_START})`,
  'g',
);

/** Without its apostrophe, "Monday's takings" would be those of all Mondays. */
const ONE_DAYS_OWN = new RegExp(`\\b(${WEEKDAYS.join('|')}|weekend)['’]s\\b`, 'g');

/** Writes out the dates and signs that would be lost with the punctuation. */
function spellOut(question: string, locale: string): string {
  const date = (day = '', month = '', year = '') =>
    ` ${day} ${MONTHS[Number(month) - 1] ?? month} ${year.length === 2 ? `20${year}` : year} `;
  const localDate = (_: string, first: string, second: string, year?: string) =>
    Number(second) > 12 || (Number(first) <= 12 && dateOrderOf(locale) !== 'dmy')
      ? date(second, first, year)
      : date(first, second, year);

  return toAsciiDigits(fold(question))
    .replace(/\b(\d{4})-(0\d|1[0-2])(?:-(\d\d))?\b/g, (_, year, month, day) =>
      date(day, month, year),
    )
    .replace(/\b(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)\b/g, localDate)
    .replace(/\b(\d\d?)\/(\d{4})\b/g, (_, month, year) => date('', month, year))
    .replace(/\b(\d\d?)\/(\d\d?)()\b/g, localDate)
    .replace(/ ['’](\d\d)\b/g, ' 20$1')
    .replace(ONE_DAYS_OWN, '$1')
    .replace(RANGE_DASH, ' to ')
    .replace(/[£$€¥₹] ?\d[\d,.]*/g, ' given amount ')
    .replace(/%/g, ' percent ')
    .replace(/\+|,(?! ?\d)/g, ' plus ');
}

const IDIOM_PATTERNS = IDIOMS.map(([pattern, plainer]) => ({
  pattern: new RegExp(`\\b(?:${pattern})\\b`, 'g'),
  plainer,
}));

/** An idiom within a category's name, as in "Baked goods", is no idiom in that ledger. */
const withoutIdioms = (text: string, names: string[]) =>
  IDIOM_PATTERNS.filter(({ pattern }) => names.every((name) => name.search(pattern) < 0)).reduce(
    (current, { pattern, plainer }) => current.replace(pattern, plainer),
    text,
  );

const PAYEE = /(?<=\b(?:pay|paid|spen[dt] (?:with|at)) )\p{Lu}\p{Ll}+/gu;
const NOT_PAYEES = [
  ...MONTHS,
  ...WEEKDAYS,
  ...listOf(PERIOD_WORDS),
  ...ALIASES.map(([phrase]) => phrase),
];

/** Only its capital tells that "Bill" or "Total" is somebody. */
const withPayeesMarked = (question: string, ownWords: string[]) =>
  question.replace(PAYEE, (name) =>
    [...ownWords, ...NOT_PAYEES].includes(fold(name)) ? name : 'whom',
  );

/** The question as plain words, with abbreviations written out and slips of the thumb mended. */
export function plainWords(question: string, { locale, categories }: AiContext): string[] {
  const names = categories.map(({ name }) => wordsOf(name).join(' '));
  const ownWords = names.flatMap(wordsOf);
  const typed = wordsOf(spellOut(withPayeesMarked(question, ownWords), locale));
  if (typed.length > MOST_WORDS) throw tooTangled();
  const mended = typed.flatMap((word) => {
    if (ownWords.includes(word)) return word;
    const inFull = SHORTHAND.get(word);
    if (inFull) return inFull.split(' ');
    return KNOWN_WORDS.has(word) ? word : mendSpelling(word, [...ownWords, ...KNOWN_WORDS]);
  });
  return wordsOf(withoutIdioms(joinSpokenNumbers(mended.join(' ')), names));
}
