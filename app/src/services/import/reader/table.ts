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
const TOP_LENGTH = 50_000;
const SEPARATORS = [',', ';', '\t', '|'];

const tooBig = (limit: string) =>
  new Refusal(`A file can have up to ${limit}. Split it and import each part.`);

export const tooManyRows = () => tooBig(countOf(MAX_IMPORT_ROWS, 'row'));

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_MEGABYTES * 2 ** 20) throw tooBig(`${MAX_IMPORT_MEGABYTES} MB`);
}

export const looksLikeEntry = (cells: string[]) =>
  cells.some((cell) => isDate(cell)) && cells.some((cell) => isNumber(cell) && !isDate(cell));

/** Decimal commas and title rows mislead a count of separators, so each is tried for sense. */
function separatorOf(text: string): string {
  const sense = (delimiter: string) =>
    Papa.parse<string[]>(text.slice(0, TOP_LENGTH), { delimiter, preview: TOP_ROWS })
      .data.filter(({ length }) => length > 1 && length <= MAX_COLUMNS)
      .map((cells) => looksLikeEntry(cells) || cells.some((cell) => HEADINGS.date.is(plain(cell))))
      .reduce((score, makesSense) => score + (makesSense ? TOP_ROWS : 1), 0);
  return bestOf(SEPARATORS, sense) ?? ',';
}

/** One kind of line end and no space before an opening quote. Quoted text is left as it is. */
function tidy(text: string, separator: string): string {
  const quotedOrLineEnd = new RegExp(`(^|[${separator}]) *((?:"[^"]*")+)|\\r\\n?`, 'gm');
  return text.replace(quotedOrLineEnd, (_, lead = '', field?: string) =>
    field ? lead + field : '\n',
  );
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
  const delimiter = separatorOf(text);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(tidy(text, delimiter), {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors }) {
      number++;
      if (number > MAX_LINES + 1 || rows.length > MAX_IMPORT_ROWS + TOP_ROWS) throw tooManyRows();
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n'))) {
        throw new Refusal(`Row ${number} opens a quotation mark (") that is never closed.`);
      }
      if (cells.slice(MAX_COLUMNS).some(Boolean)) throw tooBig(`${MAX_COLUMNS} columns`);
      if (cells.some((cell) => cell.trim()))
        rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
    },
  });
  if (rows.length === 0) throw new Refusal('That file is empty.');
  return rows;
}
