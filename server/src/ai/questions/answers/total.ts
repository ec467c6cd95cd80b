import { monthOf } from '@tillnote/core/days';
import { countOf } from '@tillnote/core/text';
import { overlap, unitOf } from '../periods/period';
import { categorySubject, wholeOf, type Query, type Scope, type Subject } from '../query';
import { tooTangled } from '../unanswerable';
import { listed, sentences, subjectName } from '../wording';
import { scopesOf, soleScope, type Answer, type Desk } from './answer';

/** The figures behind a total, or beside it: "Sales" is often said for all income. */
function relatedTo({ measure, only, except }: Subject): Subject[] {
  if (measure === 'profit') {
    return (['income', 'expense'] as const).map((type) => ({
      ...wholeOf(type),
      except: except.filter((category) => category.type === type),
    }));
  }
  if (only.length > 1) return only.map(categorySubject);
  return only[0]?.builtInName === 'Sales' ? [wholeOf('income')] : [];
}

function oneTotal(scope: Scope, { books, say }: Desk): Answer {
  const { amountMinor, count } = books.total(scope);
  const related = relatedTo(scope.subject).map((subject) => ({ ...scope, subject }));
  const deeds = related.map((each) => say.deed(each.subject, books.total(each).amountMinor));
  return {
    text: sentences(
      `You ${say.deed(scope.subject, amountMinor)} ${say.during(scope)}.`,
      count === 0 && 'Nothing is recorded for it.',
      count > 0 && scope.subject.measure === 'profit' && `You ${listed(deeds)}.`,
    ),
    figures: [scope, ...related].map((each) => say.figure(each, books.total(each).amountMinor)),
  };
}

/** "For the month of May" adds nothing, but "in which months" asks for more than a total. */
export function checkUngrouped({ grouping, periods }: Query): void {
  const repeatsPeriod = periods.length > 0 && periods.every((each) => unitOf(each) === grouping);
  if (grouping && !repeatsPeriod) throw tooTangled();
}

export function total(query: Query, desk: Desk): Answer {
  const { books, say } = desk;
  const namesCategory = query.grouping === 'category' && query.subjects[0]?.only.length;
  if (!namesCategory) checkUngrouped(query);
  const scopes = scopesOf(query, 'income');
  const [first] = scopes;
  if (!first) throw tooTangled();
  if (scopes.length === 1) return oneTotal(first, desk);

  const parts = scopes.map((scope) => ({ scope, ...books.total(scope) }));
  const figures = parts.map(({ scope, amountMinor }) => say.figure(scope, amountMinor));
  if (query.subjects.length > 1) {
    const deeds = parts.map(({ scope, amountMinor }) => say.deed(scope.subject, amountMinor));
    return { text: `You ${listed(deeds)} ${say.during(first)}.`, figures };
  }
  const text = `You ${listed(parts.map(({ scope, amountMinor }) => `${say.deed(scope.subject, amountMinor)} ${say.during(scope)}`))}.`;
  const days = query.weekdays.flat();
  const countsTwice =
    new Set(days).size < days.length ||
    query.periods.some((a, at) => query.periods.slice(at + 1).some((b) => overlap(a, b)));
  if (countsTwice) return { text, figures };
  const sum = parts.reduce((all, { amountMinor }) => all + amountMinor, 0);
  return {
    text: `${say.money(sum)} in all. ${text}`,
    figures: [{ label: 'Together', amountMinor: sum }, ...figures],
  };
}

export function overview(query: Query, desk: Desk): Answer {
  const periods = query.periods.length > 0 ? query.periods : [monthOf(desk.books.today)];
  return total({ ...query, subjects: [wholeOf('profit')], periods }, desk);
}

export function count(query: Query, { books, say }: Desk): Answer {
  const scope = soleScope(query, 'profit');
  const isAboutEntries = query.grouping ? query.grouping === 'entry' : query.subjects.length > 0;
  if (!isAboutEntries || query.subjects[0]?.measure === 'profit') throw tooTangled();
  const tally = books.total(scope);
  const entries = `You recorded ${countOf(tally.count, 'entry', 'entries')}`;
  return {
    text:
      query.subjects.length > 0
        ? `${entries} for ${subjectName(scope.subject)} ${say.during(scope)}, ${say.money(tally.amountMinor)} in all.`
        : `${entries} ${say.during(scope)}.`,
    figures: [say.figure(scope, tally.amountMinor)],
  };
}
