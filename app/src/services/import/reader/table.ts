import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@tillnote/core/refusal';
import { countOf } from '@tillnote/core/text';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';
import { isNumber } from './amountCell';
import { isDate } from './dateCell';
import { bestOf, type Row } from './statement';
import { HEADINGS } from './vocabulary/headings';
import { plain } from './vocabulary/wordList';

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_MEGABYTES = 50;
/** Titles and headings are looked for in this many rows. */
export const TOP_ROWS = 60;

const MAX_COLUMNS = 200;
/** A spreadsheet can save all of its million rows, most of them empty. */
const MAX_LINES = 2 ** 20;
const MAX_ROW_LENGTH = 100_000;
const TOP_LENGTH = 50_000;
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];

const tooBig = (limit: string) =>
  new Refusal(`A file can have up to ${limit}. Split it and import each part.`);

export const tooManyRows = () => tooBig(countOf(MAX_IMPORT_ROWS, 'row'));

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_MEGABYTES * 2 ** 20) throw tooBig(`${MAX_IMPORT_MEGABYTES} MB`);
}

export const looksLikeEntry = (cells: string[]) =>
  cells.some((cell) => isDate(cell)) && cells.some((cell) => isNumber(cell) && !isDate(cell));

const makesSense = (cells: string[]) =>
  !cells.some((cell) => cell.startsWith(' "')) &&
  (looksLikeEntry(cells) || cells.some((cell) => HEADINGS.date.is(plain(cell))));

/** Decimal commas and title rows mislead a count of separators, so each is tried for sense. */
function separatorOf(text: string, newline: '\n' | '\r'): string {
  const sense = (delimiter: string) =>
    Papa.parse<string[]>(text.slice(0, TOP_LENGTH), { delimiter, newline, preview: TOP_ROWS })
      .data.filter(({ length }) => length > 1)
      .reduce((score, cells) => score + (makesSense(cells) ? TOP_ROWS : 1), 0);
  return bestOf(SEPARATORS, sense) ?? ',';
}

const rowTooLong = () => new Refusal('That file has a row too long to be part of a statement.');

/** Refuses a file that is no table before it is cut into millions of cells. */
function checkLines(text: string, newline: string): void {
  for (let start = 0, count = 0; start < text.length; count++) {
    const next = text.indexOf(newline, start) + 1 || text.length;
    if (next - start > MAX_ROW_LENGTH) throw rowTooLong();
    if (count > MAX_LINES) throw tooManyRows();
    start = next;
  }
}

/** The rows of a CSV file that have anything in them. */
export function readTable(bytes: Uint8Array): Row[] {
  checkFileSize(bytes.length);
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (['PK\x03\x04', '%PDF', 'ÐÏ\x11à'].some((signature) => text.startsWith(signature))) {
    throw new Refusal(
      'That is a workbook, ZIP or PDF, not a CSV file. Save it as CSV and try again.',
    );
  }
  // The \r of a Windows line end is trimmed with its cell, so mixed line ends read too.
  const newline = text.includes('\n') ? '\n' : '\r';
  checkLines(text, newline);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text, newline),
    newline,
    fastMode: false,
    step({ data: cells, errors }) {
      number++;
      if (rows.length > MAX_IMPORT_ROWS + TOP_ROWS) throw tooManyRows();
      if (errors.length > 0 && cells.some((cell) => cell.includes(newline))) {
        throw new Refusal(`Row ${number} opens a quotation mark (") that is never closed.`);
      }
      if (cells.some(({ length }) => length > MAX_ROW_LENGTH)) throw rowTooLong();
      if (cells.slice(MAX_COLUMNS).some((cell) => cell.trim()))
        throw tooBig(`${MAX_COLUMNS} columns`);
      if (cells.some((cell) => cell.trim()))
        rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
    },
  });
  if (rows.length === 0) throw new Refusal('That file is empty.');
  return rows;
}
