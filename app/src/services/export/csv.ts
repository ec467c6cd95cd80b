import { decimalMarkOf } from '@tillnote/core/money/format';
import Papa from 'papaparse';
import { looksLikeValue } from './looksLikeValue';

export interface CsvDialect {
  delimiter: ',' | ';';
  decimalMark: '.' | ',';
}

/** Without it, Excel reads UTF-8 as the computer's own code page. */
export const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** What Excel expects in the region. Switzerland has a decimal point and semicolons. */
export function csvDialectOf(locale: string): CsvDialect {
  const decimalMark = decimalMarkOf(locale);
  return { decimalMark, delimiter: decimalMark === ',' || /-(CH|LI)\b/.test(locale) ? ';' : ',' };
}

// Some spreadsheets split at every one of these at once.
const holdsAnyDelimiter = (cell: string) => /[,;\t]/.test(cell);

export function csvLines(rows: readonly (readonly string[])[], delimiter = ','): string {
  const options = { delimiter, newline: LINE_END, quotes: holdsAnyDelimiter };
  return rows.length > 0 ? Papa.unparse([...rows], options) + LINE_END : '';
}

const FORMULA_START = /^(['\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Puts an apostrophe before text that a spreadsheet would take for a formula or a value. */
export const guardText = (text: string, locale = 'en') =>
  FORMULA_START.test(text) || looksLikeValue(text, locale) ? `'${text}` : text;

/** Undoes `guardText` exactly. */
export const unguardText = (cell: string) => cell.replace(/^'/, '');
