import { ALL_TIME } from '@tillnote/core/days';
import { weekdayOf } from '../periods/period';
import { TIME_UNITS, WEEKDAYS } from '../vocabulary/calendar';
import { namesSubject } from './subjects';
import { hasCue, mentions, says, type Term } from './terms';

type Rereading = (term: Term, at: number, terms: Term[]) => Term | Term[] | false | undefined;

const textOf = (term: Term | undefined) => term?.words.join(' ').replace(/^the /, '') ?? '';
const isBareWeekday = (term: Term) => [...WEEKDAYS, 'weekend'].includes(textOf(term));
const RANKS = ['most', 'least', 'best', 'worst'] as const;

const REREADINGS: Rereading[] = [
  // "A typical Saturday" is every Saturday, not the last one.
  (term, _, terms) => {
    const hasOtherPeriod = terms.some((each) => each.period && !isBareWeekday(each));
    const isComparing = mentions(terms, 'versus', 'comparative');
    const isHabit =
      mentions(terms, 'average', 'habit', 'per') ||
      (isComparing
        ? mentions(terms, 'present') && !hasOtherPeriod && !says(terms, 'did')
        : hasOtherPeriod);
    if (!term.period || !isBareWeekday(term) || !isHabit) return false;
    const weekdays = [...new Set([term.period.from, term.period.to].map(weekdayOf))];
    return { words: term.words, weekdays };
  },

  // "My best month so far" looks at every month, not at this one.
  (term, _, terms) => {
    const unit = TIME_UNITS.find((each) => term.words[0]?.startsWith(each));
    if (!term.period || !unit || !/so far|to date/.test(textOf(term))) return false;
    return (
      mentions(terms, ...RANKS) && [
        { words: [unit], cues: [unit] },
        { ...term, period: ALL_TIME },
      ]
    );
  },

  // "My average sale" and "my biggest sale" are about single entries.
  (term, at, terms) =>
    ['sale', 'purchase', 'tip', 'payment'].includes(textOf(term)) &&
    hasCue(terms[at - 1], 'average', ...RANKS) &&
    !mentions(terms, ...TIME_UNITS) && [term, { words: [], cues: ['entry'] }],

  // In "compare rent with wages", the small word is what parts the sides.
  (term, at, terms) =>
    ['to', 'with'].includes(textOf(term)) &&
    mentions(terms.slice(0, at), 'versus') &&
    terms.slice(0, at).some(namesSubject) &&
    terms.slice(at).some(namesSubject) && { ...term, cues: ['versus'] },

  // "Am I up this month?", with nothing to be up on, asks for the profit.
  (term, _, terms) =>
    ['up', 'down'].includes(textOf(term)) &&
    says(terms, 'i', 'we') &&
    !terms.some(namesSubject) &&
    !mentions(terms, 'versus', 'yearOnYear', 'earning', 'making', 'paying') &&
    !says(terms, 'from', 'since') && { ...term, cues: ['profit'] },

  // "What I made after expenses" is profit, and "profit after expenses" says it twice.
  (term, at, terms) => {
    const start = terms.findIndex((each) => hasCue(each, 'minus'));
    const end = terms.findIndex(
      (each, index) =>
        index > start && (!hasCue(each, 'filler', 'paying') || textOf(each) === 'everything'),
    );
    const takesAllCosts = hasCue(terms[end], 'expense') || textOf(terms[end]) === 'everything';
    if (start < 0 || !takesAllCosts || terms.some(({ categories }) => categories)) return false;
    return at >= start && at <= end && { ...term, cues: ['profit'] };
  },
];

/** Settles the terms whose meaning rests on the rest of the question. */
export function inContext(terms: Term[]): Term[] {
  return REREADINGS.reduce(
    (current, reread) => current.flatMap((term, at) => reread(term, at, current) || term),
    terms,
  );
}
