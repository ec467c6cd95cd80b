import { MAX_NOTE_LENGTH } from '@tillnote/core/limits';
import { denominationOf } from '@tillnote/core/money/currency';
import { entrySchema, PAYMENT_METHODS } from '@tillnote/core/records';
import { unguardText } from '../../export/csv';
import { itemsFromCell, type RECORDS_COLUMNS } from '../../export/recordsCsv';
import { isHeaded, type Column, type Sheet } from './columns';
import { bestOf, cellAt, type ReadEntry, type Row } from './statement';
import { METHOD_WORDS } from './vocabulary/cells';
import { plain } from './vocabulary/wordList';

type Details = Omit<ReadEntry, 'row' | 'date' | 'type' | 'amountMinor' | 'taxMinor'>;

/** Banks pad their text, and some exports leave control characters in it. */
const tidy = (cell: string) =>
  cell
    .replace(/[^!-~\u00a1-\uffff]+/g, ' ')
    .normalize()
    .slice(0, MAX_NOTE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

const variety = ({ sample }: Column) => [...new Set(sample)].join('').length;

function methodNamed(cell: string) {
  const words = plain(cell);
  return PAYMENT_METHODS.find((method) => METHOD_WORDS[method].isIn(words)) ?? null;
}

function exportedDetails(row: Row, columns: Column[], minorDigits: number): Details {
  const cell = (name: (typeof RECORDS_COLUMNS)[number]) =>
    row.cells[columns.findIndex(({ title }) => title === name)] ?? '';
  const note = unguardText(cell('Note')).slice(0, MAX_NOTE_LENGTH);
  const category = unguardText(cell('Category'));
  // Item amounts are in the file's minor units, which mean something else with other digits.
  const sameDigits = denominationOf(cell('Currency')).minorDigits === minorDigits;
  const items = itemsFromCell(cell('Items')).map((item) =>
    sameDigits ? item : { ...item, amountMinor: null },
  );
  return {
    note,
    payee: note || category,
    category,
    paymentMethod: methodNamed(cell('Payment method')),
    items: entrySchema.shape.items.safeParse(items).data ?? [],
    exportedId: cell('ID').trim() || undefined,
  };
}

/** Makes the reader of all that a row says beside its date and money. */
export function detailsReader(
  { columns, isOwnExport }: Sheet,
  minorDigits: number,
): (row: Row) => Details {
  if (isOwnExport) return (row) => exportedDetails(row, columns, minorDigits);
  const texts = columns.filter(({ holds }) => holds === 'text');
  const category = texts.find((column) => isHeaded(column, 'category'));
  const method = texts.find(
    (column) => isHeaded(column, 'method') && !isHeaded(column, 'note', 'notMoney'),
  );
  const free = texts.filter(
    (column) =>
      ![category, method].includes(column) && !isHeaded(column, 'type', 'currency', 'status'),
  );
  const headed = (name: 'payee' | 'note') => free.filter((column) => isHeaded(column, name));
  const payee = bestOf(
    headed('payee').filter(({ heading }) => !heading.includes('account')),
    variety,
  );
  const notes = headed('note');
  const note = bestOf(notes, variety) ?? payee ?? bestOf(free, variety);

  return (row) => {
    const filledNote = [note, ...notes].find((column) => cellAt(row, column));
    const [who = '', what = ''] = [payee, filledNote].map((column) => tidy(cellAt(row, column)));
    return {
      note: what.includes(who) ? what : tidy([who, what].filter(Boolean).join(' – ')),
      payee: who || what,
      category: tidy(cellAt(row, category)),
      paymentMethod: method ? methodNamed(cellAt(row, method)) : null,
    };
  };
}
