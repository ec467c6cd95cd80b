import { weekOf } from '@tillnote/core/days';
import { ENTRY_TYPES } from '@tillnote/core/records';
import type { SummaryRequest, SummaryResult } from '@tillnote/core/wire/ask';
import type { Desk } from '../questions/answers/answer';
import { movesBetween } from '../questions/answers/compare';
import { Books } from '../questions/books';
import { periodBefore, weekdayOf, type Period } from '../questions/periods/period';
import { wholeOf, type Measure } from '../questions/query';
import { sentences, weekdayName, Wording } from '../questions/wording';

const scopeOf = (measure: Measure, period: Period) => ({ subject: wholeOf(measure), period });

function totalsOf(week: Period, { books }: Desk) {
  const income = books.total(scopeOf('income', week)).amountMinor;
  const expense = books.total(scopeOf('expense', week)).amountMinor;
  return { income, expense, profit: income - expense };
}

function bestDay(week: Period, { books, say }: Desk): string | undefined {
  const days = books.slices(scopeOf('income', week), 'day');
  const [best] = days.sort((a, b) => b.amountMinor - a.amountMinor);
  if (!best) return undefined;
  const name = weekdayName(weekdayOf(best.period.from));
  return days.length === 1
    ? `All the income came on ${name}.`
    : `${name} was your best day, with ${say.money(best.amountMinor)}.`;
}

const movesOf = (measure: Measure, week: Period, desk: Desk) =>
  movesBetween(scopeOf(measure, week), scopeOf(measure, periodBefore(week)), desk);

function biggestMove(week: Period, desk: Desk): string | undefined {
  const [move] = ENTRY_TYPES.flatMap((type) => movesOf(type, week, desk))
    .filter(({ change }) => change !== 0)
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change));
  return move && `${move.name} moved the most: ${desk.say.change(move.is, move.was)}.`;
}

function biggestCost(week: Period, desk: Desk): string | undefined {
  const [cost] = movesOf('expense', week, desk).sort((a, b) => b.is - a.is);
  return cost && `Your biggest cost was ${cost.name}, at ${desk.say.money(cost.is)}.`;
}

/** The week in up to four sentences: its result, the week before, the best day, what moved most. */
export function summariseWeek(request: SummaryRequest): SummaryResult {
  const week = weekOf(request.weekStart);
  const say = new Wording(request);
  const desk = { books: new Books(request.aggregates, week.to), say };
  const now = totalsOf(week, desk);
  const before = totalsOf(periodBefore(week), desk);
  const canCompare = before.income > 0 || before.expense > 0;
  return {
    text: sentences(
      `You took ${say.money(now.income)} and spent ${say.money(now.expense)}, ${say.result(now.profit)}.`,
      canCompare &&
        `Against the week before, income was ${say.change(now.income, before.income)} and spending was ${say.change(now.expense, before.expense)}.`,
      bestDay(week, desk),
      canCompare ? biggestMove(week, desk) : biggestCost(week, desk),
    ),
    figures: [
      { label: 'Profit', amountMinor: now.profit },
      { label: 'Income', amountMinor: now.income },
      { label: 'Spending', amountMinor: now.expense },
    ],
  };
}
