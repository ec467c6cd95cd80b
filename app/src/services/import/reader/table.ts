import './textDecoder';
import { Refusal } from '@tillnote/core/refusal';
import { countOf } from '@tillnote/core/text';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { pacer } from '../pace';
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
const MAX_LINES = 2 ** 20 + 1;
/** The text is parsed in chunks, so that a file which is no table is refused at its first. */
const CHUNK_LENGTH = 100_000;
const TOP_LENGTH = 50_000;
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const WORKBOOK_OR_PDF = ['PK\x03\x04', '%PDF', 'ÐÏ\x11à'];

/** Papa Parse reads a string in chunks too, though its types allow that only for files. */
type ChunkedConfig = Papa.ParseConfig &
  Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'>;

export const tooBig = (limit: string) =>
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

const isFilled = (cell: string) => cell.trim() !== '';

/** Banks write ="007" to stop a spreadsheet from changing the cell. */
const unwrapped = (cell: string) =>
  cell.startsWith('="') ? cell.replace(/^="([^"]*)"\s*$/, '$1') : cell;

/** The rows of a chunk that have anything in them. `before` counts the rows of earlier chunks. */
function rowsOf({ data, errors }: Papa.ParseResult<string[]>, before: number): Row[] {
  if (data.length === 0) {
    throw new Refusal(
      `Row ${before + 1} is too long, or opens a quotation mark (") that is never closed.`,
    );
  }
  for (const row of new Set(errors.map((error) => error.row ?? 0))) {
    if (data[row]?.some((cell) => /[\r\n]./.test(cell))) {
      throw new Refusal(`Row ${before + row + 1} opens a quotation mark (") that is never closed.`);
    }
  }
  if (data.some((cells) => cells.slice(MAX_COLUMNS).some(isFilled))) {
    throw tooBig(`${MAX_COLUMNS} columns`);
  }
  return data
    .map((cells, at) => ({
      number: before + at + 1,
      cells: cells.slice(0, MAX_COLUMNS).map(unwrapped),
    }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** The rows of a CSV file that have anything in them. */
export async function readTable(bytes: Uint8Array, pace = pacer()): Promise<Row[]> {
  checkFileSize(bytes.length);
  const text = ensureString(bytes);
  if (WORKBOOK_OR_PDF.some((signature) => text.startsWith(signature))) {
    throw new Refusal(
      'That is a workbook, ZIP or PDF, not a CSV file. Save it as CSV and try again.',
    );
  }
  if (!/[^\s,;|"]/.test(text)) throw new Refusal('That file is empty.');
  // The \r of a Windows line end is trimmed with its cell, so mixed line ends read too.
  const newline = text.includes('\n') ? '\n' : '\r';
  const rows: Row[] = [];
  let lines = 0;
  await new Promise((complete, fail) => {
    const config: ChunkedConfig = {
      delimiter: separatorOf(text, newline),
      newline,
      chunkSize: CHUNK_LENGTH,
      complete,
      chunk(chunk, parser) {
        for (const row of rowsOf(chunk, lines)) rows.push(row);
        lines += chunk.data.length;
        if (rows.length > MAX_IMPORT_ROWS + TOP_ROWS || lines > MAX_LINES) throw tooManyRows();
        parser.pause();
        pace
          .rest('table', chunk.meta.cursor / text.length)
          .then(parser.resume)
          .catch(fail);
      },
    };
    Papa.parse(text, config);
  });
  return rows;
}
