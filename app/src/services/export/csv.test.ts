import fc from 'fast-check';
import Papa from 'papaparse';
import { csvDialectOf, csvLines, guardText, unguardText } from './csv';
import { itemsFromCell, recordCells, RECORDS_COLUMNS } from './recordsCsv';

test.each([
  ['en-GB', ',', '.'],
  ['es-MX', ',', '.'],
  ['de-DE', ';', ','],
  ['pt-BR', ';', ','],
  ['de-CH', ';', '.'],
])('%s has %s between cells and %s before decimals', (locale, delimiter, decimalMark) => {
  expect(csvDialectOf(locale)).toEqual({ delimiter, decimalMark });
});

test.each([
  ...['=1+1', '+2 trays', '-5 off', '@market', '  =1', '\t1', "'tis"],
  ...['007', '1/2', '12:30 pm', '1E5', '3 March', '£4.50', 'TRUE', '#N/A'],
])('%j is marked as text for a spreadsheet', (text) => expect(guardText(text)).toBe(`'${text}`));

test.each([
  ['de-DE', '3. Mai'],
  ['de-DE', 'Okt 26'],
  ['fr-FR', '3 févr. 2026'],
  ['es-ES', '5 de mayo'],
  ['ja-JP', '3月5日'],
  ['ar-EG', '١٢٣٫٥٠'],
])('in %s, so is %j', (locale, text) => expect(guardText(text, locale)).toBe(`'${text}`));

test.each(['', 'Milk', '2 trays', 'March rent', 'Invoice 007', '#12', 'a = b'])(
  '%j is left as it is',
  (text) => expect(guardText(text)).toBe(text),
);

test('any note and items can be read back exactly, in any region', () => {
  const unit = fc.constantFrom(...'ae1 \t\r\n"\',;.:|\\=+-@é😀');
  const item = fc.record({
    name: fc.string({ unit, minLength: 1 }),
    amountMinor: fc.option(fc.integer()),
  });
  const region = fc.constantFrom('en-GB', 'de-DE', 'de-CH').map(csvDialectOf);

  const property = fc.property(
    fc.string({ unit }),
    fc.array(item),
    region,
    fc.nat(3),
    (note, items, dialect, minorDigits) => {
      const entry = {
        id: 'id',
        date: '2026-01-01',
        type: 'income',
        amountMinor: 5,
        taxMinor: null,
        note,
        items,
      };
      const cells = recordCells(
        entry,
        { category: 'Sales', receipt: '' },
        { ...dialect, minorDigits, currency: 'EUR' },
      );
      const csv = csvLines([RECORDS_COLUMNS, cells], dialect.delimiter);
      const [row] = Papa.parse(csv, { header: true, delimiter: dialect.delimiter }).data;
      expect([unguardText(row.Note), itemsFromCell(row.Items), row.ID]).toEqual([
        note,
        items,
        'id',
      ]);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});
