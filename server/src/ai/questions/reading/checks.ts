import { daySchema, type DayRange } from '@tillnote/core/days';
import { listOf } from '../../categories/phrases';
import { rankCategories } from '../../categories/pickCategory';
import { ORDERS, type Category, type Query } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { FILLER, SMALL_WORDS } from '../vocabulary/filler';
import { COMMANDS } from '../vocabulary/outOfScope';
import { namesSubject } from './subjects';
import { hasCue, isUnknown, mentions, says, type Term } from './terms';

const MOST_WORDS_QUOTED = 3;

export const notAboutTheBooks = () =>
  new Unanswerable('I can answer questions about your income, expenses and profit.');

/** In "spent on books" or "spent on tops", a word that usually says little names the goods. */
function isThingBought(term: Term, at: number, terms: Term[]): boolean {
  const before = terms.slice(0, at);
  const followsSpentOn =
    before.at(-1)?.words.at(-1) === 'on' && mentions(before.slice(-2), 'paying');
  if (!followsSpentOn || !term.cues || namesSubject(term)) return false;
  if (terms[at + 1]?.categories && says([term], ...listOf(FILLER.theShop))) return false;
  return (
    !hasCue(term, 'asking', 'and', 'per', 'breakdown', 'followUp') &&
    !says([term], ...listOf(SMALL_WORDS))
  );
}

/** A word that was not understood may be the one that matters, so it is never passed over. */
export function checkUnderstood(terms: Term[], categories: Category[]): void {
  if (COMMANDS.includes(terms[0]?.words.join(' ') ?? '')) {
    throw new Unanswerable('I can only read your books, not change them or act on them.');
  }
  const reason = terms.find(({ outOfScope }) => outOfScope)?.outOfScope;
  if (reason) throw new Unanswerable(reason);

  const unknown = terms
    .filter((term, at) => isUnknown(term) || isThingBought(term, at, terms))
    .flatMap(({ words }) => words);
  if (unknown.length === 0) return;
  if (unknown.length > MOST_WORDS_QUOTED) throw notAboutTheBooks();
  const quoted = `“${unknown.join(' ')}”`;
  const type = mentions(terms, 'paying', 'expense') ? 'expense' : 'income';
  const home = rankCategories(unknown.join(' '), categories).find(
    ({ category }) => category.type === type,
  )?.category.name;
  if (!home) throw new Unanswerable(`I cannot match ${quoted} to anything in your books.`);
  throw new Unanswerable(
    `I only see totals by category, and ${quoted} is not one of yours. Search All records for it, or ask about ${home}.`,
    [`${home} this month`, `${home} last month`],
  );
}

/** "My best month, and what did I spend on rent?" is not the best month for rent. */
function asksTwice(terms: Term[]): boolean {
  const second = terms.findIndex(
    (term, at) =>
      hasCue(term, 'asking') &&
      hasCue(terms[at - 1], 'and') &&
      mentions(terms.slice(0, at), 'asking'),
  );
  const addsSomething = (term: Term) =>
    term.period ?? (namesSubject(term) || hasCue(term, ...ORDERS, 'average'));
  return second >= 0 && terms.slice(second).some(addsSomething);
}

/** "Rent in March and wages in April" is not both in both. */
function pairsSubjectsWithPeriods(terms: Term[], { subjects }: Query): boolean {
  const shape = terms.map((term) => (term.period ? 'P' : namesSubject(term) ? 'S' : '')).join('');
  const named = subjects.flatMap(({ measure, only }): unknown[] =>
    only.length > 0 ? only : [measure],
  );
  return named.length > 1 && /S+P+S+P|P+S+P+S/.test(shape);
}

/** Two periods with nothing to join them are one that was not understood. */
const hasUnjoinedPeriods = (terms: Term[], { intent, periods }: Query) =>
  intent === 'total' &&
  periods.length > 1 &&
  terms.filter(({ period }) => period).length > 1 &&
  !mentions(terms, 'and', 'or');

/** "Between" with one thing after it has lost the other. */
const lacksOtherEnd = (terms: Term[], { intent }: Query) =>
  intent === 'total' &&
  terms.some(({ words }) => words.join() === 'between') &&
  terms.filter(namesSubject).length < 2 &&
  terms.filter((term) => term.period ?? term.relative ?? term.weekdays).length < 2;

/** Profit has had the wages taken off already. */
const takesOffTwice = (terms: Term[], { subjects }: Query) =>
  mentions(terms, 'minus') && subjects.length > 1 && subjects[0]?.measure === 'profit';

/** "How many staff" counts people, not the entries under Wages. */
const countsThings = (terms: Term[]) =>
  !mentions(terms, 'entry') && terms.some(({ isAlias }) => isAlias);

/** Every word may be known, and the query still leave a part of the question out. */
export function checkNothingDropped(terms: Term[], query: Query): void {
  const { intent, top, place } = query;
  if (
    pairsSubjectsWithPeriods(terms, query) ||
    hasUnjoinedPeriods(terms, query) ||
    lacksOtherEnd(terms, query) ||
    takesOffTwice(terms, query) ||
    (intent !== 'total' && query.subjects.length < 2 && asksTwice(terms)) ||
    (intent !== 'rank' && (top || place || mentions(terms, 'when'))) ||
    (intent === 'count' && countsThings(terms))
  ) {
    throw tooTangled();
  }
}

/** Nothing comes before "ever", or 999 years ago. */
export function checkInCalendar(periods: DayRange[]): void {
  if (periods.some(({ from }) => !daySchema.safeParse(from).success)) {
    throw new Unanswerable('Your books do not go back that far.');
  }
}
