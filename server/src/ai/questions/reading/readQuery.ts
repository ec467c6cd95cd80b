import type { AiContext } from '@tillnote/core/wire/ai';
import { addedTogether, type Query } from '../query';
import { checkInCalendar, checkNothingDropped, checkUnderstood, notAboutTheBooks } from './checks';
import { comparedPeriods } from './comparedPeriods';
import { inContext } from './inContext';
import { groupingOf, intentOf, ordersOf } from './intent';
import { subjectsOf } from './subjects';
import { hasCue, mentions, says, termsOf, type Term } from './terms';
import { periodsOf } from './times';
import { plainWords } from './words';

/** What a question says itself, before anything is taken from the one before. */
type Said = Omit<Query, 'intent'> & Partial<Pick<Query, 'intent'>>;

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

function isFollowUp(terms: Term[], said: Said, earlier: Query): boolean {
  if (hasCue(terms[0], 'and') || mentions(terms, 'followUp')) return true;
  // "And how much did I spend?" without its "and": the past tense points at a period.
  const isBareTotal = !said.intent && said.periods.length === 0 && earlier.intent === 'total';
  if (isBareTotal && says(terms, 'did', 'was', 'were')) return true;
  if (said.subjects.length > 0 || mentions(terms, 'asking', 'overview')) return false;
  const lacksFirstSide = hasCue(terms[0], 'versus') && said.periods.length < 2;
  return !said.intent || said.intent === 'breakdown' || lacksFirstSide;
}

/** A follow-up changes what it names and keeps the rest. */
function carryOver(said: Said, earlier: Query): Said {
  const or = <Item>(own: Item[], kept: Item[]) => (own.length > 0 ? own : kept);
  const keepsIntent = !said.intent || said.intent === earlier.intent;
  const setsAgainst = said.intent === 'compare' && said.periods.length + said.subjects.length === 1;
  const joined = <Item>(own: Item[], kept: Item[]) =>
    setsAgainst ? [...kept.slice(0, 1), ...own] : or(own, kept);
  const leavesOverview = earlier.intent === 'overview' && said.subjects.length > 0;
  return {
    ...said,
    intent: said.intent ?? (leavesOverview ? 'total' : earlier.intent),
    subjects: joined(said.subjects, earlier.subjects),
    periods: joined(said.periods, earlier.periods),
    weekdays: or(said.weekdays, earlier.weekdays),
    ...(keepsIntent && {
      grouping: said.grouping ?? earlier.grouping,
      orders: or(said.orders, earlier.orders),
      direction: said.direction || earlier.direction,
      top: said.top ?? earlier.top,
    }),
  };
}

function plainIntent(terms: Term[], { subjects, periods }: Said): Query['intent'] {
  if (subjects.length > 0) return 'total';
  const asksHowItWent = mentions(terms, 'how') && periods.length > 0;
  if (asksHowItWent || mentions(terms, 'overview')) return 'overview';
  if (mentions(terms, 'getting') && periods.length > 0) return 'total';
  throw notAboutTheBooks();
}

/** Reads a question into a query, and lists the words that named only a part of a category. */
export function readQuery(question: string, context: AiContext, earlier?: Query) {
  const read = termsOf(plainWords(question, context), context);
  checkUnderstood(read, context.categories);
  const terms = inContext(read);
  const own = whatIsSaid(terms, context, earlier);
  const said = earlier && isFollowUp(terms, own, earlier) ? carryOver(own, earlier) : own;
  const query: Query = { ...said, intent: said.intent ?? plainIntent(terms, said) };

  checkNothingDropped(terms, query);
  if (query.intent !== 'compare' && query.intent !== 'share') {
    query.subjects = addedTogether(query.subjects);
  }
  const isOverTime = query.subjects.length < 2 && query.weekdays.length < 2;
  if (isOverTime && (query.intent === 'compare' || query.intent === 'mover')) {
    query.periods = comparedPeriods(query.periods, terms, context.today);
  }
  checkInCalendar(query.periods);
  return { query, parts: terms.filter(({ isPart }) => isPart) };
}
