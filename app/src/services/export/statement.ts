import { formatDay, formatDayRange } from '@tillnote/core/dayFormat';
import type { Day } from '@tillnote/core/days';
import { formatMoney } from '@tillnote/core/money/format';
import type { EntryType } from '@tillnote/core/records';
import { countOf } from '@tillnote/core/text';
import { addUp, byCategory } from '../../storage/totals';
import { showsTax, type ExportedBooks } from './exportedBooks';

type Line = [name: string, amountMinor: number];

/** What fits on one sheet of A4 or Letter. */
const MAX_LINES = { income: 8, expense: 20 };

const STYLE = `
  @page { margin: 14mm 18mm; }
  body { max-width: 170mm; margin: 0 auto; color: #1c1917; background: #fff;
    font: 10pt/1.25 Inter, 'Helvetica Neue', Arial, sans-serif; }
  @media screen { body { padding: 32px 16px; } }
  header { padding-bottom: 7pt; border-bottom: 2pt solid #f97316; }
  h1 { margin: 0 0 2pt; font-size: 18pt; overflow-wrap: anywhere; }
  p { margin: 0; color: #57534e; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1.2pt 0; text-align: left; font-weight: 400; }
  td { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .line th { padding-left: 10pt; }
  .heading th { padding-top: 10pt; font-size: 11pt; font-weight: 700; }
  .total > * { border-top: 0.5pt solid #78716c; font-weight: 700; padding: 3pt 0 6pt; }
  .result > * { padding: 4pt 0; border-top: 1pt solid; border-bottom: 3pt double;
    font-size: 12pt; font-weight: 700; }
  footer { margin-top: 8pt; font-size: 9pt; }`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function categoryLines({ sums, book }: ExportedBooks, type: EntryType): Line[] {
  const lines = byCategory(sums, book)
    .filter(({ category }) => category.type === type)
    .map(({ category, amountMinor }): Line => [category.name, amountMinor]);
  if (lines.length <= MAX_LINES[type]) return lines;
  const smallest = lines.splice(MAX_LINES[type] - 1);
  const rest = smallest.reduce((sum, [, amountMinor]) => sum + amountMinor, 0);
  return [...lines, [`${smallest.length} smaller categories (see summary.csv)`, rest]];
}

/** A profit and loss statement on one page, which opens in any browser and prints from there. */
export function statementHtml(books: ExportedBooks, locale: string, today: Day): string {
  const { ledger, range } = books;
  const totals = addUp(books.sums);
  const name = escapeHtml(ledger.name);

  const row = (kind: string, [label, amountMinor]: Line) =>
    `<tr class="${kind}"><th scope="row"><bdi>${escapeHtml(label)}</bdi></th>` +
    `<td>${formatMoney(amountMinor, { ...ledger, locale })}</td></tr>`;
  const section = (heading: string, lines: Line[], total: Line) =>
    [
      `<tr class="heading"><th colspan="2">${heading}</th></tr>`,
      ...lines.map((line) => row('line', line)),
      row('total', total),
    ].join('\n');

  const taxLines: Line[] = [
    ['Tax collected', totals.taxCollectedMinor],
    ['Tax paid', totals.taxPaidMinor],
  ];
  const taxBalance: Line = ['Collected less paid', totals.taxCollectedMinor - totals.taxPaidMinor];

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}: profit and loss</title>
<style>${STYLE}</style>
<header>
<h1><bdi>${name}</bdi></h1>
<p>Profit and loss, ${formatDayRange(range, locale)}</p>
</header>
<table>
${section('Income', categoryLines(books, 'income'), ['Total income', totals.incomeMinor])}
${section('Expenses', categoryLines(books, 'expense'), ['Total expenses', totals.expenseMinor])}
${row('result', [totals.profitMinor < 0 ? 'Loss' : 'Profit', totals.profitMinor])}
${showsTax(books) ? section('Sales tax included above', taxLines, taxBalance) : ''}
</table>
<footer>
<p>In ${ledger.currency}, including any sales tax. From ${countOf(totals.count, 'entry', 'entries')}, listed in records.csv.
Made with Tillnote on ${formatDay(today, locale)}.</p>
</footer>
</html>
`;
}
