import { rankCategories } from '../../categories/pickCategory';
import type { Category } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { namesSubject } from './subjects';
import { hasCue, isUnknown, mentions, type Term } from './terms';

const MOST_WORDS_QUOTED = 3;

export const notAboutTheBooks = () =>
  new Unanswerable('I can answer questions about your income, expenses and profit.');

/** A word that was not understood may be the one that matters, so it is never passed over. */
export function checkUnderstood(terms: Term[], categories: Category[]): void {
  const reason = terms.find(({ outOfScope }) => outOfScope)?.outOfScope;
  if (reason) throw new Unanswerable(reason);

  const unknown = terms.filter(isUnknown).flatMap(({ words }) => words);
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

/** "My best month, and what did I spend on rent?" must not be read as the best month for rent. */
export function checkOneQuestion(terms: Term[]): void {
  const second = terms.findIndex(
    (term, at) =>
      hasCue(term, 'asking') &&
      hasCue(terms[at - 1], 'and') &&
      mentions(terms.slice(0, at), 'asking'),
  );
  if (second < 0) return;
  const addsSomething = (term: Term) =>
    term.period ??
    (namesSubject(term) || hasCue(term, 'most', 'least', 'best', 'worst', 'average'));
  if (terms.slice(second).some(addsSomething)) throw tooTangled();
}
