import { monthOf } from '@tillnote/core/days';
import { contains, unitOf } from '../periods/period';
import { categorySubject, type Grouping, type Scope } from '../query';
import { Unanswerable } from '../unanswerable';
import { weekdayName } from '../wording';
import { divided, whileTrading, type Desk } from './answer';

/** One row of a ranking or a breakdown. Few are shown, so the costly parts wait to be asked for. */
export interface Group {
  amountMinor: number;
  name(): string;
  /** A week or month that is cut short or still running. */
  isPartial?(): boolean;
}

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function categoriesIn({ subject }: Scope, { books }: Desk) {
  const { measure, only, except } = subject;
  if (measure === 'profit') {
    throw new Unanswerable('I can give the profit of the whole shop, but not of each category.', [
      'What was my biggest source of income this year?',
      'What was my most profitable month?',
    ]);
  }
  if (only.length > 0) return only;
  return books.categories(measure).filter(({ name }) => !except.some((each) => each.name === name));
}

function byCategory(scope: Scope, desk: Desk): Group[] {
  return categoriesIn(scope, desk).flatMap((category) => {
    const { amountMinor } = desk.books.total({ ...scope, subject: categorySubject(category) });
    return amountMinor > 0 ? { amountMinor, name: () => category.name } : [];
  });
}

/** Averages, because a month holds five of some weekdays and four of others. */
function byWeekday(asked: Scope, desk: Desk): Group[] {
  return (asked.weekdays ?? EVERY_WEEKDAY).flatMap((weekday) => {
    const scope = { ...whileTrading(asked, desk), weekdays: [weekday] };
    const { amountMinor, count } = desk.books.total(scope);
    const openDays = desk.books.countOpenDays(scope);
    if (count === 0 || openDays === 0) return [];
    return { amountMinor: divided(amountMinor, openDays), name: () => weekdayName(weekday) };
  });
}

export function groupsOf(scope: Scope, grouping: Grouping, desk: Desk): Group[] {
  const { books, say } = desk;
  if (grouping === 'entry' || (grouping === 'category' && scope.subject.only.length === 1)) {
    throw new Unanswerable(
      'I only see totals by category and day, not single entries. All records lists those.',
      ['What was my best day this month?', 'What was my biggest expense this month?'],
    );
  }
  if (grouping === 'category') return byCategory(scope, desk);
  if (grouping === 'weekday') return byWeekday(scope, desk);
  const { from, to } = books.lifetime;
  const traded = { from: grouping === 'week' ? from : monthOf(from).from, to };
  return books.slices(scope, grouping).map(({ period, amountMinor }) => ({
    amountMinor,
    name: () => say.period(period),
    isPartial: () => unitOf(period) !== grouping || !contains(traded, period),
  }));
}

export const figureOf = ({ name, amountMinor }: Group, grouping: Grouping) => ({
  label: grouping === 'weekday' ? `Average ${name()}` : name(),
  amountMinor,
});
