import { dayCount, monthOf } from '@tillnote/core/days';
import { countOf } from '@tillnote/core/text';
import {
  MONTHS_IN,
  naturalUnit,
  overlap,
  trimToUnits,
  unitOf,
  wholeMonthsIn,
  type TimeUnit,
} from '../periods/period';
import type { Query, Scope } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import {
  divided,
  isTimeUnit,
  nothingRecorded,
  soleScope,
  whileTrading,
  type Answer,
  type Desk,
} from './answer';
import { figureOf, groupsOf } from './groups';

/** What a total is divided by, and the days that it is taken over. */
interface Divisor {
  scope: Scope;
  count: number;
  noun: string;
}

const WEEKS_IN_A_YEAR = 52;

function perUnit(asked: Scope, unit: TimeUnit, desk: Desk): Divisor {
  const scope = whileTrading(asked, desk);
  const days = dayCount(scope.period);
  if (unit === 'day') return { scope, count: days, noun: unit };
  if (unit === 'week' && days >= 7) {
    const count = unitOf(scope.period) === 'year' ? WEEKS_IN_A_YEAR : days / 7;
    return { scope, count, noun: unit };
  }
  // A month still running would drag the average down. The first month of the books counts whole.
  const since = overlap(asked.period, { ...scope.period, from: monthOf(scope.period.from).from });
  const period = since && trimToUnits(since, unit);
  if (!period || unit === 'week') {
    throw new Unanswerable(`There is no whole ${unit} to average ${desk.say.during(scope)}.`, [
      'What is my average daily income this month?',
    ]);
  }
  const count = (wholeMonthsIn(period) ?? 0) / MONTHS_IN[unit];
  return { scope: { ...scope, period }, count, noun: unit };
}

function divisorOf({ grouping }: Query, asked: Scope, desk: Desk): Divisor {
  const { books } = desk;
  if (grouping === 'entry') return { scope: asked, count: books.total(asked).count, noun: 'entry' };
  const scope = whileTrading(asked, desk);
  if (scope.weekdays && (grouping ?? 'day') === 'day') {
    return { scope, count: books.countOpenDays(scope), noun: 'open day' };
  }
  if (grouping && !isTimeUnit(grouping)) throw tooTangled();
  return perUnit(asked, grouping ?? naturalUnit(scope.period), desk);
}

export function average(query: Query, desk: Desk): Answer {
  const { books, say } = desk;
  const { scope, count, noun } = divisorOf(query, soleScope(query, 'income'), desk);
  if (count === 0) throw nothingRecorded(scope, desk);
  const { amountMinor } = books.total(scope);
  const each = divided(amountMinor, count);
  const over = countOf(Math.round(count * 10) / 10, noun, noun === 'entry' ? 'entries' : undefined);
  const months = noun === 'month' && count <= MONTHS_IN.year ? groupsOf(scope, noun, desk) : [];
  return {
    text: `On average you ${say.deed(scope.subject, each)} per ${noun} ${say.during(scope)}. That is ${say.money(amountMinor)} over ${over}.`,
    figures: [
      { label: `Average per ${noun}`, amountMinor: each },
      say.figure(scope, amountMinor),
      ...months.map((month) => figureOf(month, 'month')),
    ],
  };
}
