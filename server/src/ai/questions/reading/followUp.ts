import { namedOr, type Query, type Said } from '../query';
import { hasCue, mentions, says, type Term } from './terms';

export function isFollowUp(terms: Term[], said: Said, earlier: Query): boolean {
  if (hasCue(terms[0], 'and') || mentions(terms, 'followUp')) return true;
  // "And how much did I spend?" without its "and": the past tense points at a period.
  const isBareTotal = !said.intent && said.periods.length === 0 && earlier.intent === 'total';
  if (isBareTotal && says(terms, 'did', 'was', 'were')) return true;
  if (said.subjects.length > 0 || mentions(terms, 'asking', 'overview')) return false;
  const lacksFirstSide = hasCue(terms[0], 'versus') && said.periods.length < 2;
  return !said.intent || said.intent === 'breakdown' || lacksFirstSide;
}

/** A follow-up changes what it names and keeps the rest. */
export function carryOver(said: Said, earlier: Query): Said {
  const keepsIntent = !said.intent || said.intent === earlier.intent;
  const setsAgainst = said.intent === 'compare' && said.periods.length + said.subjects.length === 1;
  const joined = <Item>(own: Item[], kept: Item[]) =>
    setsAgainst ? [...kept.slice(0, 1), ...own] : namedOr(own, kept);
  const leavesOverview = earlier.intent === 'overview' && said.subjects.length > 0;
  return {
    ...said,
    intent: said.intent ?? (leavesOverview ? 'total' : earlier.intent),
    subjects: joined(said.subjects, earlier.subjects),
    periods: joined(said.periods, earlier.periods),
    weekdays: namedOr(said.weekdays, earlier.weekdays),
    ...(keepsIntent && {
      grouping: said.grouping ?? earlier.grouping,
      orders: namedOr(said.orders, earlier.orders),
      direction: said.direction || earlier.direction,
      top: said.top ?? earlier.top,
    }),
  };
}
