import type { Denomination } from '@tillnote/core/money/currency';
import { toDecimalText } from '@tillnote/core/money/format';
import type { ReceiptItem, RecordOf } from '@tillnote/core/records';
import { guardText, unguardText, type CsvDialect } from './csv';

export const RECORDS_COLUMNS = [
  'Date',
  'Type',
  'Category',
  'Amount',
  'Currency',
  'Tax',
  'Payment method',
  'Note',
  'Items',
  'Receipt',
  'ID',
] as const;

export type FigureStyle = Denomination & Pick<CsvDialect, 'decimalMark'> & { locale: string };

export const figureCell = (amountMinor: number | null, style: FigureStyle) =>
  amountMinor === null ? '' : toDecimalText(amountMinor, style.minorDigits, style.decimalMark);

/** "Income" for `income`, "Cash" for `cash`. */
export const wordCell = (word: string | null) =>
  word ? word.charAt(0).toUpperCase() + word.slice(1) : '';

/** "Beans: 20.00 | Milk". A backslash goes before any of \ : | inside a name. */
function itemsCell(items: ReceiptItem[], style: FigureStyle): string {
  const written = items.map(({ name, amountMinor }) => {
    const escaped = name.replace(/[\\:|]/g, '\\$&');
    return amountMinor === null ? escaped : `${escaped}: ${figureCell(amountMinor, style)}`;
  });
  return guardText(written.join(' | '), style.locale);
}

const ITEM = /((?:\\.|[^\\:|])*?)(?:: (-?\d+(?:[.,]\d+)?))?(?: \| |$)/gsy;

/** The items of an Items cell, with their amounts in the minor units of the file's currency. */
export function itemsFromCell(cell: string): ReceiptItem[] {
  return [...unguardText(cell).matchAll(ITEM)]
    .filter(([, name, amount]) => name || amount)
    .map(([, name = '', amount]) => ({
      name: name.replace(/\\(.)/gs, '$1'),
      amountMinor: amount ? Number(amount.replace(/[.,]/, '')) : null,
    }));
}

/** One row under `RECORDS_COLUMNS`. */
export function recordCells(
  entry: RecordOf<'entry'>,
  { category, receipt }: { category: string; receipt: string },
  style: FigureStyle,
): string[] {
  return [
    entry.date,
    wordCell(entry.type),
    guardText(category, style.locale),
    figureCell(entry.amountMinor, style),
    style.currency,
    figureCell(entry.taxMinor, style),
    wordCell(entry.paymentMethod),
    guardText(entry.note, style.locale),
    itemsCell(entry.items, style),
    receipt,
    entry.id,
  ];
}
