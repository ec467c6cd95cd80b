import { toDecimalText } from '@tillnote/core/money/format';
import { signedAmount, type RecordOf } from '@tillnote/core/records';
import type { ZipMember } from '../archive/writeZip';
import { csvLines, guardText } from './csv';
import type { ExportedBooks } from './exportedBooks';
import { encodeText, textMember } from './textMember';

// Programs read these, not Excel, so in every region they have commas, a decimal point, the year
// first, one line to an entry and no byte-order mark.

interface BankLine {
  entry: RecordOf<'entry'>;
  amount: string;
  description: string;
}

const oneLine = (text: string) => guardText(text.replace(/\s+/g, ' ').trim());

/** Xero makes a contact of each payee, and only a receipt's note is known to name one. */
const payeeOf = ({ source, note }: RecordOf<'entry'>) =>
  source === 'receipt' ? oneLine(note.split('\n')[0] ?? '') : '';

export const ACCOUNTING_PROGRAMS = {
  xero: {
    name: 'Xero',
    columns: ['Date', 'Amount', 'Payee', 'Description', 'Reference'],
    cells: ({ entry, amount, description }: BankLine) => [
      entry.date.replaceAll('-', '/'),
      amount,
      payeeOf(entry),
      description,
      entry.id,
    ],
    maxLines: Infinity,
    maxBytes: Infinity,
  },
  quickbooks: {
    name: 'QuickBooks',
    columns: ['Date', 'Description', 'Amount'],
    cells: ({ entry, amount, description }: BankLine) => [entry.date, description, amount],
    maxLines: 1000,
    maxBytes: 350_000,
  },
};

export type AccountingProgram = keyof typeof ACCOUNTING_PROGRAMS;

/** Takes the entries a page at a time, and starts another file whenever one is full. */
export function accountingFiles(program: AccountingProgram, { ledger, book }: ExportedBooks) {
  const { columns, cells, maxLines, maxBytes } = ACCOUNTING_PROGRAMS[program];
  const header = csvLines([columns]);
  const files: Uint8Array[] = [];
  let lines: string[] = [];
  let size = header.length;

  function lineOf(entry: RecordOf<'entry'>): string {
    const amount = toDecimalText(signedAmount(entry), ledger.minorDigits);
    const description = oneLine([book.of(entry).name, entry.note].filter(Boolean).join(': '));
    return csvLines([cells({ entry, amount, description })]);
  }

  function finishFile() {
    if (lines.length > 0) files.push(encodeText(header + lines.join('')));
    [lines, size] = [[], header.length];
  }

  return {
    add(entries: RecordOf<'entry'>[]) {
      for (const line of entries.map(lineOf)) {
        const lineSize = encodeText(line).length;
        if (lines.length + 1 >= maxLines || size + lineSize > maxBytes) finishFile();
        lines.push(line);
        size += lineSize;
      }
    },
    finish(): ZipMember[] {
      finishFile();
      return files.map((bytes, index) => {
        const number = files.length > 1 ? `-${index + 1}-of-${files.length}` : '';
        return textMember(`${program}${number}.csv`, bytes);
      });
    },
  };
}
