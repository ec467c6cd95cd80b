import type { AiContext } from '@tillnote/core/wire/ai';
import { Phrases } from '../../categories/phrases';
import type { Period } from '../periods/period';
import { readPeriod } from '../periods/readPeriod';
import { readRelativePeriod, type Relative } from '../periods/relative';
import { COUNT, NTH, numberOf, readerOf, WEEKDAY, type Read } from '../periods/rule';
import type { Category, Weekdays } from '../query';
import { WEEKDAYS } from '../vocabulary/calendar';
import { CUES, type Cue } from '../vocabulary/cues';
import { OUT_OF_SCOPE } from '../vocabulary/outOfScope';
import { ALIASES, namesOf } from './categoryNames';

/** A run of words and what it means. One with no meaning at all was not understood. */
export interface Term {
  words: string[];
  cues?: Cue[];
  categories?: Category[];
  /** The words are not the categories' own names: "staff" for Wages. */
  isAlias?: boolean;
  /** The words name only a part of their categories. */
  isPart?: boolean;
  period?: Period;
  relative?: Relative;
  weekdays?: Weekdays;
  top?: number;
  place?: number;
  /** Why the books cannot tell. */
  outOfScope?: string;
}

const CUE_PHRASES = Phrases.from(CUES);
const OUT_OF_SCOPE_PHRASES = Phrases.from(OUT_OF_SCOPE);
const ALIAS_PHRASES = new Phrases(ALIASES);

const readWeekdays = readerOf<null, Weekdays>([
  [
    `${WEEKDAY}s|(?:a|each|every) ${WEEKDAY}`,
    ([many, one]) => [WEEKDAYS.indexOf(many ?? one ?? '')],
  ],
  ['weekends|(?:a|each|every) weekend', () => [5, 6]],
  ['weekdays|a weekday|during the week(?! of)', () => [0, 1, 2, 3, 4]],
]);

const readRanking = readerOf<null, Pick<Term, 'top' | 'place'>>([
  [`${NTH}(?= most| least| worst| \\w+est\\b)`, ([nth]) => ({ place: numberOf(nth) })],
  [`(?!one )${COUNT}`, ([count]) => ({ top: numberOf(count) })],
]);

/** Every way to read the first words. Of those equally long, the earlier is the likelier. */
function readings(words: string[], names: Phrases<Category>, context: AiContext): Term[] {
  const text = `${words.join(' ')} `;
  const found: Term[] = [];
  const addRead = <Value>(read: Read<Value> | null, meaning: (value: Value) => Partial<Term>) => {
    const used = read && text.slice(0, text.length - read.rest.length).trim();
    if (used) found.push({ words: used.split(' '), ...meaning(read.value) });
  };
  const addPhrase = <Value>(phrases: Phrases<Value>, meaning: (all: Value[]) => Partial<Term>) => {
    const match = phrases.at(words, 0);
    if (match) found.push({ words: words.slice(0, match.end), ...meaning(match.values) });
  };

  addRead(readRelativePeriod(text, context), (relative) => ({ relative }));
  addRead(readRanking(text, null), (ranking) => ranking);
  addRead(readWeekdays(text, null), (weekdays) => ({ weekdays }));
  addRead(readPeriod(text, context), (period) => ({ period }));
  addPhrase(names, (categories) => ({ categories }));
  addPhrase(CUE_PHRASES, (cues) => ({ cues }));
  addPhrase(OUT_OF_SCOPE_PHRASES, ([outOfScope]) => ({ outOfScope }));
  addPhrase(ALIAS_PHRASES, (aliases) => ({
    categories: context.categories.filter(({ builtInName }) =>
      aliases.some((alias) => alias.builtInName === builtInName),
    ),
    isAlias: true,
    isPart: aliases.every(({ isPart }) => isPart),
  }));
  return found.filter(({ categories }) => categories?.length !== 0);
}

/** Splits a question into terms, taking the longest reading at each step. */
export function termsOf(words: string[], context: AiContext): Term[] {
  const names = new Phrases(namesOf(context.categories));
  const terms: Term[] = [];
  for (let rest = words; rest.length > 0;) {
    const [longest = { words: rest.slice(0, 1) }] = readings(rest, names, context).sort(
      (a, b) => b.words.length - a.words.length,
    );
    terms.push(longest);
    rest = rest.slice(longest.words.length);
  }
  return terms;
}

export const isUnknown = (term: Term) => Object.keys(term).length === 1;

export const hasCue = (term: Term | undefined, ...cues: Cue[]) =>
  cues.some((cue) => term?.cues?.includes(cue));

export const mentions = (terms: Term[], ...cues: Cue[]) =>
  terms.some((term) => hasCue(term, ...cues));

export const says = (terms: Term[], ...words: string[]) =>
  terms.some((term) => term.words.some((word) => words.includes(word)));
