import { countOf } from '@tillnote/core/text';
import { ORDINALS } from '../../sentences/vocabulary/numbers';
import { naturalUnit } from '../periods/period';
import type { Grouping, Order, Query, Scope } from '../query';
import { Unanswerable } from '../unanswerable';
import { listed, sentences, subjectName } from '../wording';
import { nothingRecorded, soleScope, type Answer, type Desk } from './answer';
import { figureOf, groupsOf, type Group } from './groups';

const USUAL_TOP = 3;
const MOST_ROWS = 62;

/** With nothing else said, days are ranked by what they took and categories by what they cost. */
function scopeAndGrouping(query: Query): [Scope, Grouping] {
  const isByCategory = (query.grouping ?? 'category') === 'category';
  const usual = isByCategory && !query.orders.includes('best') ? 'expense' : 'income';
  const scope = soleScope(query, usual);
  const { measure, only } = scope.subject;
  const isIndivisible = measure === 'profit' || (only.length === 1 && query.intent === 'breakdown');
  return [scope, query.grouping ?? (isIndivisible ? naturalUnit(scope.period) : 'category')];
}

function wantsHighest(order: Order, { subject }: Scope): boolean {
  if (order === 'most' || order === 'least') return order === 'most';
  return (order === 'best') !== (subject.measure === 'expense');
}

/** A month that has only just begun is not the worst month. */
function inOrder(groups: Group[], highestFirst: boolean): Group[] {
  if (highestFirst) return groups.toSorted((a, b) => b.amountMinor - a.amountMinor);
  const whole = groups.filter(({ isPartial }) => !isPartial?.());
  return (whole.length > 0 ? whole : groups).toSorted((a, b) => a.amountMinor - b.amountMinor);
}

function rankOneWay(query: Query, order: Order, desk: Desk): Answer {
  const { say } = desk;
  const { place = 1, top = query.orders.length > 1 ? 1 : USUAL_TOP } = query;
  const [scope, grouping] = scopeAndGrouping(query);
  const highest = wantsHighest(order, scope);
  const ranked = inOrder(groupsOf(scope, grouping, desk), highest).slice(place - 1);
  const [first, ...others] = ranked.slice(0, Math.min(top, MOST_ROWS));
  if (!first) throw nothingRecorded(scope, desk);

  const nth =
    place > 1 && ([...ORDINALS].find(([, number]) => number === place)?.[0] ?? `no. ${place}`);
  const standing = sentences(nth, highest ? 'highest' : 'lowest', subjectName(scope.subject));
  const kind = grouping === 'weekday' ? 'day of the week' : grouping;
  const amount = sentences(say.money(first.amountMinor), grouping === 'weekday' && 'on average');
  const tied = others.filter(({ amountMinor }) => amountMinor === first.amountMinor);
  const next = others.map(({ name, amountMinor }) => `${name()} (${say.money(amountMinor)})`);
  return {
    text: sentences(
      `The ${kind} with the ${standing} ${say.during(scope)} was ${first.name()}, at ${amount}.`,
      query.top && next.length > 0
        ? `Then came ${listed(next)}.`
        : tied.length > 0 && 'It shares that place.',
    ),
    figures: [first, ...others].map((group) => figureOf(group, grouping)),
  };
}

export function rank(query: Query, desk: Desk): Answer {
  const orders: Order[] = query.orders.length > 0 ? query.orders : ['most'];
  const answers = orders.map((order) => rankOneWay(query, order, desk));
  return {
    text: sentences(...answers.map(({ text }) => text)),
    figures: answers.flatMap(({ figures }) => figures),
  };
}

export function breakdown(query: Query, desk: Desk): Answer {
  const { books, say } = desk;
  const [scope, grouping] = scopeAndGrouping(query);
  const groups = groupsOf(scope, grouping, desk);
  if (groups.length > MOST_ROWS && grouping !== 'category') {
    throw new Unanswerable(
      `That would list ${countOf(groups.length, grouping)}. Name a shorter period.`,
      [`Income by ${grouping} this ${grouping === 'day' ? 'month' : 'year'}`],
    );
  }
  const { amountMinor } = books.total(scope);
  const rows = grouping === 'category' ? inOrder(groups, true) : groups;
  const largest = grouping === 'category' && rows.length > 1 && rows[0];
  return {
    text: sentences(
      `You ${say.deed(scope.subject, amountMinor)} ${say.during(scope)}.`,
      largest && `The largest part was ${largest.name()}, at ${say.money(largest.amountMinor)}.`,
      rows.length > 0 && `Here it is by ${grouping}.`,
    ),
    figures: [say.figure(scope, amountMinor), ...rows.map((row) => figureOf(row, grouping))],
  };
}
