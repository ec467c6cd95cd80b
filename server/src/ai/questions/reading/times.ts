import { ALL_TIME, daysBetween, isWithin, type Day } from '@tillnote/core/days';
import {
  contains,
  inYear,
  periodBefore,
  sameRange,
  shiftPeriod,
  unitAround,
  unitOf,
  yearNumber,
  type Period,
} from '../periods/period';
import { Unanswerable } from '../unanswerable';
import { hasCue, mentions, type Term } from './terms';

const HALF_YEAR_DAYS = 184;

const isYear = (period: Period) => unitOf(period) === 'year' && !period.yearless;

/** "March and April 2026", or "in 2026, March against April": one year serves them all. */
function shareYear(periods: Period[], isComparing: boolean): Period[] {
  const loose = periods.filter(({ yearless }) => yearless);
  const [dated, another] = periods.filter(({ yearless }) => !yearless);
  if (!dated || another || loose.length === 0) return periods;
  const moved = (period: Period) =>
    period.yearless ? inYear(period, yearNumber(dated.from)) : period;
  if (isYear(dated)) return isComparing && loose.length === 1 ? periods : loose.map(moved);
  const isSibling = (period: Period) =>
    unitOf(period) === unitOf(dated) &&
    !sameRange(moved(period), dated) &&
    moved(period).from <= period.from;
  return periods.at(-1) === dated && loose.every(isSibling) ? periods.map(moved) : periods;
}

/** Asked in January, "January and February" are both last year's. */
function keepTogether(periods: Period[], today: Day): Period[] {
  if (!periods.every(({ yearless }) => yearless)) return periods;
  return periods.map((period) => {
    const others = periods.filter((other) => other !== period);
    const isFarOff = (other: Period) => daysBetween(other.from, period.from) > HALF_YEAR_DAYS;
    const isAdrift = isWithin(today, period) && others.length > 0 && others.every(isFarOff);
    return isAdrift ? shiftPeriod(period, -1, 'year') : period;
  });
}

/** The periods that a question names. "The month before" counts from its other one, or `earlier`. */
export function periodsOf(terms: Term[], today: Day, earlier?: Period): Period[] {
  const all = terms.flatMap(({ period }) => period ?? []);
  const bounded = all.filter((period) => !sameRange(period, ALL_TIME));
  const isComparing = mentions(terms, 'versus', 'comparative');
  const named = keepTogether(
    shareYear(bounded.length > 0 ? bounded : all.slice(0, 1), isComparing),
    today,
  );
  const periods = [
    ...named,
    ...terms.flatMap(({ relative }) => relative?.(named[0] ?? earlier) ?? []),
  ];
  if (periods.some(({ from }) => from > today)) {
    throw new Unanswerable('That period has not started yet.');
  }
  return periods;
}

/** What stands today where an earlier period stood: this month, for last month. */
function currentCounterpart(period: Period, today: Day): Period {
  const unit = unitOf(period);
  if (unit) return unitAround(today, unit);
  const steps = (['week', 'month', 'year'] as const).map((step) => shiftPeriod(period, 1, step));
  return steps.find(({ to }) => to === today) ?? period;
}

/** The period before, or the same days of it where this one is a month or year so far. */
function earlierCounterpart(period: Period): Period {
  const begun = (['month', 'year'] as const).find((unit) => {
    const whole = unitAround(period.to, unit);
    return whole.from === period.from && whole.to > period.to && !unitOf(period);
  });
  return begun ? shiftPeriod(period, -1, begun) : periodBefore(period);
}

/** The two sides of a comparison over time, where the question may name only one, or none. */
export function comparedPeriods(periods: Period[], terms: Term[], today: Day): Period[] {
  const [first = unitAround(today, 'month'), second] = periods;
  const yearBefore = shiftPeriod(first, -1, 'year');
  if (second) {
    // "December against last year", and "December against last December".
    const isSameAgain =
      sameRange(first, second) || (isYear(second) && !!unitOf(first) && !isYear(first));
    return isSameAgain ? [first, yearBefore] : periods;
  }
  if (first.ends)
    return mentions(terms, 'rise', 'fall', 'change') ? first.ends.toReversed() : first.ends;
  if (mentions(terms, 'yearOnYear')) return [first, yearBefore];

  const before = terms.slice(
    0,
    terms.findIndex(({ period, relative }) => period ?? relative),
  );
  const lead = before.findLast((term) => !hasCue(term, 'filler', 'earning', 'making', 'paying'));
  const isBaseline =
    hasCue(lead, 'versus') ||
    (['from', 'on'].includes(before.at(-1)?.words[0] ?? '') &&
      hasCue(lead, 'rise', 'fall', 'change'));
  const current = currentCounterpart(first, today);
  return isBaseline && !contains(first, current)
    ? [current, first]
    : [first, earlierCounterpart(first)];
}
