import { MAX_NOTE_LENGTH } from '@tillnote/core/limits';
import { PAYMENT_METHODS } from '@tillnote/core/records';
import { isHeaded, type Column, type Sheet } from './columns';
import { bestOf, cellAt, type ReadEntry, type Row } from './statement';
import { METHOD_WORDS } from './vocabulary/cells';
import { plain } from './vocabulary/wordList';

export type Details = Pick<
  ReadEntry,
  'note' | 'payee' | 'category' | 'paymentMethod' | 'exportedId'
>;

/** Banks pad their text, and some exports leave control characters in it. */
const tidy = (cell: string) =>
  cell
    .replace(/[^!-~\u00a1-\uffff]+/g, ' ')
    .normalize()
    .slice(0, MAX_NOTE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();

const variety = ({ sample }: Column) => [...new Set(sample)].join('').length;

/** Makes the reader of all that a row says beside its date and money. */
export function detailsReader({ columns }: Sheet): (row: Row) => Details {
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
  const note = bestOf(headed('note'), variety) ?? payee ?? bestOf(free, variety);

  return (row) => {
    const [who = '', what = ''] = [payee, note].map((column) => tidy(cellAt(row, column)));
    const paidBy = method && plain(cellAt(row, method));
    return {
      note: what.includes(who) ? what : tidy([who, what].filter(Boolean).join(' – ')),
      payee: who || what,
      category: tidy(cellAt(row, category)),
      paymentMethod:
        (paidBy && PAYMENT_METHODS.find((each) => METHOD_WORDS[each].isIn(paidBy))) || null,
    };
  };
}
