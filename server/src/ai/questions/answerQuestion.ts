import type { AskRequest, AskResult } from '@tillnote/core/wire/ask';
import type { Answer, Desk } from './answers/answer';
import { average } from './answers/average';
import { compare, mover } from './answers/compare';
import { breakdown, rank } from './answers/rank';
import { share } from './answers/share';
import { count, overview, total } from './answers/total';
import { trend } from './answers/trend';
import { Books, TooFineGrained } from './books';
import { wholeOf, type Query } from './query';
import { readQuery } from './reading/readQuery';
import type { Term } from './reading/terms';
import { Unanswerable } from './unanswerable';
import { listed, sentences, Wording } from './wording';

// A question becomes words, then terms, then a Query (reading/, with periods/ and vocabulary/).
// The Query's intent picks one of answers/, which adds up with Books and speaks through Wording.

const ANSWERS = { total, overview, count, average, breakdown, rank, mover, compare, share, trend };

/** What the chat was last about, for a follow-up to build on. */
function earlierQuery(request: AskRequest): Query | undefined {
  return request.earlierQuestions.reduce<Query | undefined>((earlier, question) => {
    try {
      return readQuery(question, request, earlier).query;
    } catch (error) {
      if (error instanceof Unanswerable) return undefined;
      throw error;
    }
  }, undefined);
}

/** Where a category's days are out of reach, the nearest thing that the words could also mean. */
function answerWithinReach(query: Query, desk: Desk): Answer {
  const answer = ANSWERS[query.intent];
  try {
    return answer(query, desk);
  } catch (error) {
    if (!(error instanceof TooFineGrained)) throw error;
    const { category, month, message } = error;
    const isSoleSubject = query.subjects.length === 1 && query.subjects[0]?.only.length === 1;
    if (isSoleSubject && category.builtInName === 'Sales') {
      const { text, figures } = answer({ ...query, subjects: [wholeOf('income')] }, desk);
      return { text: `${text} This is all your income, not only ${category.name}.`, figures };
    }
    if (query.periods.length === 0) {
      return answer({ ...query, periods: [{ ...desk.books.detail, to: desk.books.today }] }, desk);
    }
    throw new Unanswerable(message, [`${category.name} in ${desk.say.period(month)}`]);
  }
}

function wholeCategoryNote(parts: Term[]): string | false {
  const words = parts.map((part) => `“${part.words.join(' ')}”`);
  const names = new Set(parts.flatMap(({ categories = [] }) => categories.map(({ name }) => name)));
  return (
    parts.length > 0 &&
    `I cannot see ${listed(words)} apart, so this is all of ${listed([...names])}.`
  );
}

/** Answers a question from a ledger's totals, or says why they cannot answer it. */
export function answerQuestion(request: AskRequest): AskResult {
  const desk = { books: new Books(request.aggregates, request.today), say: new Wording(request) };
  try {
    if (desk.books.isEmpty) {
      throw new Unanswerable('There are no entries in this ledger yet. Add one and ask again.', []);
    }
    const { query, parts } = readQuery(request.question, request, earlierQuery(request));
    const { text, figures } = answerWithinReach(query, desk);
    return {
      text: sentences(wholeCategoryNote(parts), text),
      figures,
      declined: false,
      suggestions: [],
    };
  } catch (error) {
    if (!(error instanceof Unanswerable)) throw error;
    return { text: error.message, figures: [], declined: true, suggestions: error.suggestions };
  }
}
