import type { EntryType } from '@tillnote/core/records';
import { addedTogether, wholeOf, type Category, type Measure, type Subject } from '../query';
import { tooTangled, Unanswerable } from '../unanswerable';
import { hasCue, mentions, type Term } from './terms';

const MEASURES = ['profit', 'income', 'expense'] as const;

const unique = <Value>(values: Value[]) => [...new Set(values)];

const isBoundary = (term: Term) => hasCue(term, 'and', 'or', 'versus', 'minus', 'share');

function splitAt(terms: Term[], isCut: (term: Term) => boolean): Term[][] {
  const parts: Term[][] = [[]];
  for (const term of terms) {
    if (isCut(term)) parts.push([]);
    parts.at(-1)?.push(term);
  }
  return parts;
}

/** The side of the books that the words beside a category point to. */
function typeImplied(terms: Term[]): EntryType | undefined {
  if (mentions(terms, 'expense', 'paying')) return 'expense';
  const isMadeFrom =
    mentions(terms, 'making') && terms.some(({ words }) => words.join() === 'from');
  return isMadeFrom || mentions(terms, 'income', 'earning') ? 'income' : undefined;
}

/** A name can belong to both sides, as Other does. The rest of the question chooses. */
function categoriesOf({ categories = [] }: Term, type: EntryType | undefined): Category[] {
  if (unique(categories.map((each) => each.type)).length < 2) return categories;
  if (type) return categories.filter((each) => each.type === type);
  const name = categories[0]?.name;
  throw new Unanswerable(`You have ${name} under both income and expenses. Which do you mean?`, [
    `${name} income this year`,
    `${name} expenses this year`,
  ]);
}

function checkSide(category: Category, clause: Term[]): void {
  const { name, type } = category;
  const wouldWork = [
    `How much did I ${type === 'income' ? 'take in' : 'spend on'} ${name} this year?`,
  ];
  if (mentions(clause, 'profit')) {
    throw new Unanswerable(
      `I can give the whole shop's profit, but not that of ${name} alone.`,
      wouldWork,
    );
  }
  if ((typeImplied(clause) ?? type) !== type) {
    const side = type === 'income' ? 'money coming in' : 'money going out';
    throw new Unanswerable(`In your books, ${name} is ${side}.`, wouldWork);
  }
}

/** What one clause is about. Beside a category, "costs" and "spend" only describe it. */
function subjectsOfClause(clause: Term[], question: Term[]): Subject[] {
  const type = typeImplied(clause) ?? typeImplied(question);
  const named = clause.map((term) => categoriesOf(term, type)).filter((each) => each.length > 0);
  const [only] = named;
  if (only?.[0]) {
    // "Van insurance" is neither Transport nor the sum of two categories.
    const shared = only.filter((category) => named.every((each) => each.includes(category)));
    if (shared.length === 0) throw tooTangled();
    checkSide(only[0], clause);
    return [{ measure: only[0].type, only: shared, except: [] }];
  }
  const measures = clause.flatMap((term) => MEASURES.find((each) => hasCue(term, each)) ?? []);
  if (measures.includes('profit')) return [wholeOf('profit')];
  if (measures.length > 0) return measures.map(wholeOf);
  const implied = typeImplied(clause) ?? (mentions(clause, 'making') ? 'income' : undefined);
  return implied ? [wholeOf(implied)] : [];
}

const keyOf = ({ measure, only }: Subject) => [measure, ...only.map(({ name }) => name)].join();

const distinct = (subjects: Subject[]) => [
  ...new Map(subjects.map((subject) => [keyOf(subject), subject])).values(),
];

export const namesSubject = (term: Term) => !!term.categories || hasCue(term, ...MEASURES);

/** Takes "apart from rent and wages" out of a question. */
function splitExceptions(terms: Term[]): { kept: Term[]; except: Category[] } {
  const start = terms.findIndex((term) => hasCue(term, 'except'));
  if (start < 0) return { kept: terms, except: [] };
  let end = start + 1;
  while (terms[end]?.categories || hasCue(terms[end], 'and', 'or', 'filler')) end++;
  const except = terms.slice(start, end).flatMap((term) => categoriesOf(term, typeImplied(terms)));
  if (except.length === 0) throw tooTangled();
  return { kept: terms.toSpliced(start, end - start), except: unique(except) };
}

/** In "what share of income goes on wages", no word parts the two subjects. */
function shareClauses(terms: Term[]): Term[][] {
  const named = terms.filter(namesSubject).map((term) => [term]);
  const spent = terms.filter((term) => hasCue(term, 'paying'));
  const earned = terms.filter(
    (term) => hasCue(term, 'earning', 'making') && term.words[1] !== 'from',
  );
  return [...named, earned, terms.some(({ categories }) => categories) ? [] : spent];
}

/** In "which cost more, rent or stock?", the cost is no third thing. */
function withoutLeadIn(subjects: Subject[], terms: Term[]): Subject[] {
  const namesWhole = terms.some(
    (term, at) =>
      ['total', 'all', 'overall'].includes(term.words.join()) && hasCue(terms[at + 1], ...MEASURES),
  );
  if (namesWhole || mentions(terms, 'share')) return subjects;
  const isNarrowed = (measure: Measure) =>
    subjects.some((each) => each.measure === measure && each.only.length > 0);
  return subjects.filter(
    ({ measure, only }) => only.length > 0 || !isNarrowed(measure) || mentions(terms, 'minus'),
  );
}

/** The things that a question is about, in the order that it names them. */
export function subjectsOf(terms: Term[]): Subject[] {
  const { kept, except } = splitExceptions(terms);
  const subjectsIn = (clauses: Term[][]) =>
    distinct(clauses.flatMap((clause) => subjectsOfClause(clause, kept)));
  const sides = splitAt(kept, (term) => hasCue(term, 'versus', 'minus'))
    .map((side) => (mentions(kept, 'share') ? shareClauses(side) : splitAt(side, isBoundary)))
    .map(subjectsIn)
    .filter((side) => side.length > 0);
  const subjects = withoutLeadIn(
    distinct(sides.length > 1 ? sides.flatMap(addedTogether) : sides.flat()),
    kept,
  );
  if (!except[0]) return subjects;

  const [subject = wholeOf(except[0].type), another] = subjects;
  const fits = ({ type }: Category) => subject.measure === 'profit' || subject.measure === type;
  if (another || !except.every(fits) || except.some((each) => subject.only.includes(each))) {
    throw tooTangled();
  }
  return [subject.only.length > 0 ? subject : { ...subject, except }];
}
