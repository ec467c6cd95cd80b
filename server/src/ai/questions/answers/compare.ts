import { daysBetween, isWithin, shiftDays } from '@tillnote/core/days';
import { TooFineGrained } from '../books';
import { earlierOf, unitOf } from '../periods/period';
import { categorySubject, type Query, type Scope } from '../query';
import { tooTangled } from '../unanswerable';
import { capitalised, sentences, subjectName, weekdaysName } from '../wording';
import { divided, nothingRecorded, scopesOf, whileTrading, type Answer, type Desk } from './answer';
import { categoriesIn } from './groups';
import { checkUngrouped, total } from './total';

/** Why the two periods are not like for like, if they are not. */
function caveat(now: Scope, before: Scope, { books, say }: Desk): string | undefined {
  const { today, lifetime } = books;
  if (before.period.from < lifetime.from) {
    return `Your books only start on ${say.period({ ...lifetime, to: lifetime.from })}.`;
  }
  const unit = unitOf(now.period);
  if (!unit || !isWithin(today, now.period) || today === now.period.to) return undefined;
  const reached = shiftDays(before.period.from, daysBetween(now.period.from, today));
  const period = { from: before.period.from, to: earlierOf(reached, before.period.to) };
  const unfinished = `This ${unit} is not over yet`;
  try {
    const { amountMinor } = books.total({ ...before, period });
    return `${unfinished}: by the same point, the earlier figure was ${say.money(amountMinor)}.`;
  } catch (error) {
    if (error instanceof TooFineGrained) return `${unfinished}.`;
    throw error;
  }
}

function overTime(now: Scope, before: Scope, desk: Desk): Answer {
  const { books, say } = desk;
  const [a, b] = [books.total(now).amountMinor, books.total(before).amountMinor];
  const gap = a === b ? 'the same' : `${say.money(Math.abs(a - b))} ${a > b ? 'more' : 'less'}`;
  const verdict = now.period.from > before.period.from ? say.change(a, b) : gap;
  return {
    text: sentences(
      `You ${say.deed(now.subject, a)} ${say.during(now)}, against ${say.money(b)} ${say.during(before)}: ${verdict}.`,
      caveat(now, before, desk),
    ),
    figures: [
      { label: 'Difference', amountMinor: a - b },
      say.figure(now, a),
      say.figure(before, b),
    ],
  };
}

function sideOf(scope: Scope, byWeekday: boolean, desk: Desk) {
  const { books, say } = desk;
  if (!byWeekday) {
    const figure = say.figure(scope, books.total(scope).amountMinor);
    return { name: subjectName(scope.subject), figure };
  }
  const traded = whileTrading(scope, desk);
  const name = weekdaysName(scope.weekdays ?? []);
  const amountMinor = divided(books.total(traded).amountMinor, books.countOpenDays(traded) || 1);
  return { name, figure: { label: `${capitalised(name)}, average per day`, amountMinor } };
}

function sideBySide(first: Scope, second: Scope, byWeekday: boolean, desk: Desk): Answer {
  const { say } = desk;
  const [a, b] = [sideOf(first, byWeekday, desk), sideOf(second, byWeekday, desk)];
  const gap = a.figure.amountMinor - b.figure.amountMinor;
  const [high, low] = gap >= 0 ? [a, b] : [b, a];
  const told = ({ name, figure }: typeof a) => `${name} (${say.money(figure.amountMinor)})`;
  const verdict = gap === 0 ? 'the same as' : `${say.money(Math.abs(gap))} more than`;
  const when = byWeekday
    ? `in ${subjectName(first.subject)} per open day, ${say.during({ period: first.period })}`
    : say.during(first);
  return {
    text: `${capitalised(told(high))} came to ${verdict} ${told(low)} ${when}.`,
    figures: [{ label: 'Difference', amountMinor: gap }, a.figure, b.figure],
  };
}

export function compare(query: Query, desk: Desk): Answer {
  const [first, second, third] = scopesOf(query, 'income');
  if (!first || !second) throw tooTangled();
  if (third) return total(query, desk);
  if (query.weekdays.length > 1) return sideBySide(first, second, true, desk);
  if (query.grouping !== 'category' || query.subjects.length < 2) checkUngrouped(query);
  return query.periods.length > 1
    ? overTime(first, second, desk)
    : sideBySide(first, second, false, desk);
}

/** Each category's figures in two periods, the largest rise first. */
export function movesBetween(now: Scope, before: Scope, desk: Desk) {
  return categoriesIn(now, desk)
    .map((category) => {
      const subject = categorySubject(category);
      const amountIn = (scope: Scope) => desk.books.total({ ...scope, subject }).amountMinor;
      const [is, was] = [amountIn(now), amountIn(before)];
      return { subject, name: category.name, is, was, change: is - was };
    })
    .filter(({ is, was }) => is > 0 || was > 0)
    .sort((a, b) => b.change - a.change);
}

export function mover(query: Query, desk: Desk): Answer {
  const { say } = desk;
  const [now, before, third] = scopesOf(query, 'expense');
  const isByCategory = (query.grouping ?? 'category') === 'category' && !now?.subject.only.length;
  if (!now || !before || third || !isByCategory) throw tooTangled();
  const moves = movesBetween(now, before, desk);
  const weight = (change: number) =>
    query.direction ? change * query.direction : Math.abs(change);
  const [move] = moves.sort((a, b) => weight(b.change) - weight(a.change));
  if (!move) throw nothingRecorded(now, desk);

  const { subject, name, is, was, change } = move;
  const verb = query.direction ? (query.direction > 0 ? 'rose' : 'fell') : 'moved';
  const when = `${say.during(now)}, against ${say.period(before.period)}`;
  if (weight(change) <= 0) return { text: `No category ${verb} ${when}.`, figures: [] };
  return {
    text: sentences(
      `${name} ${verb} the most ${when}: ${say.change(is, was)}.`,
      caveat({ ...now, subject }, { ...before, subject }, desk),
    ),
    figures: [
      { label: `Change in ${name}`, amountMinor: change },
      say.figure({ ...now, subject }, is),
      say.figure({ ...before, subject }, was),
    ],
  };
}
