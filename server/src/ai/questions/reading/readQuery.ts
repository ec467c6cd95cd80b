import type { AiContext } from '@tillnote/core/wire/ai';
import { addedTogether, type Query, type Said } from '../query';
import { checkInCalendar, checkNothingDropped, checkUnderstood, notAboutTheBooks } from './checks';
import { comparedPeriods } from './comparedPeriods';
import { carryOver, isFollowUp } from './followUp';
import { inContext } from './inContext';
import { groupingOf, intentOf, ordersOf } from './intent';
import { subjectsOf } from './subjects';
import { mentions, termsOf, type Term } from './terms';
import { periodsOf } from './times';
import { plainWords } from './words';

function whatIsSaid(terms: Term[], { today }: AiContext, earlier?: Query): Said {
  const named = {
    subjects: subjectsOf(terms),
    periods: periodsOf(terms, today, earlier?.periods[0]),
    weekdays: terms.flatMap(({ weekdays }) => (weekdays ? [weekdays] : [])),
  };
  return {
    ...named,
    intent: intentOf(terms, named),
    grouping: groupingOf(terms, named.periods[0]),
    orders: ordersOf(terms),
    direction: Number(mentions(terms, 'rise')) - Number(mentions(terms, 'fall')),
    top: terms.find(({ top }) => top)?.top,
    place: terms.find(({ place }) => place)?.place,
  };
}

function plainIntent(terms: Term[], { subjects, periods }: Said): Query['intent'] {
  if (subjects.length > 0) return 'total';
  const asksHowItWent = mentions(terms, 'how') && periods.length > 0;
  if (asksHowItWent || mentions(terms, 'overview')) return 'overview';
  if (mentions(terms, 'getting') && periods.length > 0) return 'total';
  throw notAboutTheBooks();
}

/** Subjects are one figure unless they are set side by side, and a change needs two periods. */
function withSides(query: Query, terms: Term[], { today }: AiContext): Query {
  const { intent, weekdays } = query;
  const keepsApart = intent === 'compare' || intent === 'share';
  const subjects = keepsApart ? query.subjects : addedTogether(query.subjects);
  const isOverTime =
    (intent === 'compare' || intent === 'mover') && subjects.length < 2 && weekdays.length < 2;
  const periods = isOverTime ? comparedPeriods(query.periods, terms, today) : query.periods;
  return { ...query, subjects, periods };
}

/** Reads a question into a query, and lists the words that named only a part of a category. */
export function readQuery(question: string, context: AiContext, earlier?: Query) {
  const read = termsOf(plainWords(question, context), context);
  checkUnderstood(read, context.categories);
  const terms = inContext(read);
  const own = whatIsSaid(terms, context, earlier);
  const said = earlier && isFollowUp(terms, own, earlier) ? carryOver(own, earlier) : own;
  const asked: Query = { ...said, intent: said.intent ?? plainIntent(terms, said) };
  checkNothingDropped(terms, asked);
  const query = withSides(asked, terms, context);
  checkInCalendar(query.periods);
  return { query, parts: terms.filter(({ isPart }) => isPart) };
}
