import { addedTogether, wholeOf, type Query, type Subject } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { capitalised, percentOf, subjectName } from '../wording';
import { soleScope, type Answer, type Desk } from './answer';

/** Which subject is the whole: income before sales, sales before spending, and that before a category. */
function breadthOf({ measure, only }: Subject): number {
  if (only.length > 0) return only.every(({ builtInName }) => builtInName === 'Sales') ? 3 : 0;
  return { income: 4, expense: 2, profit: 1 }[measure];
}

function partAndWhole(subjects: Subject[]): [Subject, Subject] {
  const [broadest, ...others] = subjects.toSorted((a, b) => breadthOf(b) - breadthOf(a));
  const namesWhole = !!broadest && others.length > 0 && breadthOf(broadest) > 0;
  const [part, another] = addedTogether(namesWhole ? others : subjects);
  if (!part || another) throw tooTangled();
  if (namesWhole) return [part, broadest];
  if (part.only.length > 0 || part.except.length > 0) return [part, wholeOf(part.measure)];
  if (part.measure === 'income') throw tooTangled();
  return [part, wholeOf('income')];
}

export function share(query: Query, { books, say }: Desk): Answer {
  if (query.grouping) throw tooTangled();
  const [part, whole] = partAndWhole(query.subjects);
  const partScope = soleScope({ ...query, subjects: [part] }, 'income');
  const wholeScope = { ...partScope, subject: whole };
  const [some, all] = [books.total(partScope).amountMinor, books.total(wholeScope).amountMinor];
  const ofWhole = `${subjectName(whole)} ${say.during(wholeScope)}`;
  if (all <= 0) throw new Unanswerable(`There was no ${ofWhole} to take a share of.`);
  const inEveryHundred = Math.round((some * 100) / all);
  return {
    text: `${capitalised(subjectName(part))} came to ${percentOf(some, all)} of your ${ofWhole}: ${say.money(some)} of ${say.money(all)}, or about ${inEveryHundred} in every 100.`,
    figures: [say.figure(partScope, some), say.figure(wholeScope, all)],
  };
}
