import type { EntryType } from '@tillnote/core/records';
import type { Candidate, Preview } from '../../services/import/previewImport';
import type { Answers, Question } from '../../services/import/reader/question';
import type { Row } from '../../services/import/reader/statement';
import { BANKED_SALES } from '../../services/import/reader/vocabulary/cells';
import { plain } from '../../services/import/reader/vocabulary/wordList';
import { addUp } from '../../storage/totals';

export interface OpenFile {
  name: string;
  rows: Row[];
  answers: Answers;
}

export type ImportStep =
  | { kind: 'choosing' }
  | { kind: 'reading' }
  | { kind: 'refused'; reason: string }
  | { kind: 'asking'; file: OpenFile; question: Question }
  | { kind: 'previewing'; file: OpenFile; preview: Preview }
  | { kind: 'done'; count: number };

export interface Payee {
  key: string;
  name: string;
  type: EntryType;
  rows: Candidate[];
}

/** What the owner has changed in the preview. */
export interface Choices {
  leftOut: ReadonlySet<Candidate>;
  categories: ReadonlyMap<Payee, string>;
}

export const firstChoices = ({ untickedBefore }: Preview): Choices => ({
  leftOut: new Set(untickedBefore),
  categories: new Map(),
});

/** Banks add a date or a reference to each payment, so words with digits do not tell payees apart. */
const withoutReferences = (payee: string) =>
  payee
    .split(' ')
    .filter((word) => !/\d/.test(word))
    .join(' ') || payee;

export const sumOf = (rows: Candidate[]) => rows.reduce((sum, row) => sum + row.amountMinor, 0);

/** The largest first, which is where transfers and loans are. */
export function payeesOf(candidates: Candidate[]): Payee[] {
  const payees = new Map<string, Payee>();
  for (const row of candidates) {
    const name = withoutReferences(row.payee) || row.category || 'No description';
    const key = `${row.type} ${plain(name)}`;
    const payee = payees.get(key) ?? { key, name, type: row.type, rows: [] };
    payee.rows.push(row);
    payees.set(key, payee);
  }
  return [...payees.values()]
    .map((payee) => ({ payee, sum: sumOf(payee.rows) }))
    .sort((a, b) => b.sum - a.sum)
    .map(({ payee }) => payee);
}

/** Card payouts and cash deposits. */
export const bankedSalesOf = (payees: Payee[]) =>
  payees.flatMap(({ type, key, rows }) =>
    type === 'income' && BANKED_SALES.isIn(key) ? rows : [],
  );

export const keptOf = (rows: Candidate[], { leftOut }: Choices) =>
  rows.filter((row) => !leftOut.has(row));

export function withRows(choices: Choices, rows: Candidate[], isKept: boolean): Choices {
  const leftOut = new Set(choices.leftOut);
  for (const row of rows) leftOut[isKept ? 'delete' : 'add'](row);
  return { ...choices, leftOut };
}

export const withCategory = (choices: Choices, payee: Payee, category: string): Choices => ({
  ...choices,
  categories: new Map(choices.categories).set(payee, category),
});

export const rowsToImport = (payees: Payee[], choices: Choices): Candidate[] =>
  payees.flatMap((payee) => {
    const category = choices.categories.get(payee);
    return keptOf(payee.rows, choices).map((row) => (category ? { ...row, category } : row));
  });

export const totalsOfRows = (rows: Candidate[]) =>
  addUp(rows.map(({ type, amountMinor }) => ({ type, amountMinor, taxMinor: 0, count: 1 })));
