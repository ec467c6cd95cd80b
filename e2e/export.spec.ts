import Papa from 'papaparse';
import sharp from 'sharp';
import { downloadZip, typeEntryWithPhoto } from './support/archives';
import { button, choice, field, heading, openSetting, shown, typeEntry } from './support/steps';
import { expect, openApp, test } from './support/test';

const rowsOf = (csv) => Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;

test('acceptance 11: the ZIP of a ledger with 3 receipts holds a records CSV and 3 images', async ({
  page,
}) => {
  await openApp(page);
  const receipts = Object.entries({ red: '12.50', lime: '3.20', blue: '7.00' });
  for (const [colour, amount] of receipts)
    await typeEntryWithPhoto(page, { amount, note: colour, colour });

  await openSetting(page, 'Export');
  const { name, files } = await downloadZip(page, 'Export ZIP');
  await expect(shown(page, 'Exported 3 entries and 3 photos')).toBeVisible();

  expect(name).toMatch(/^my-shop_.*\.zip$/);
  expect(Object.keys(files).filter((file) => file.endsWith('.jpg'))).toHaveLength(3);
  const rows = rowsOf(files['records.csv']);
  expect(rows.map(({ Amount, Note }) => [Note, Amount])).toEqual(receipts);
  for (const [channel, row] of rows.entries()) {
    const { channels } = await sharp(files[row.Receipt]).stats();
    expect(channels[channel].mean).toBeGreaterThan(240);
  }
});

test('an accountant gets a statement, and files for Xero and QuickBooks, for the days picked', async ({
  page,
}) => {
  await openApp(page);
  await typeEntry(page, { type: 'Income', amount: '80', category: 'Sales', date: '2025-12-01' });
  await typeEntry(page, { amount: '30', category: 'Rent', note: 'Stall', date: '2025-12-31' });
  await typeEntry(page, { amount: '8', date: '2026-01-01' });

  await openSetting(page, 'Export');
  await choice(page, 'Custom').click();
  await expect(heading(page, 'Nothing to export')).toBeVisible();
  await expect(button(page, 'Export ZIP')).toBeDisabled();
  await field(page, 'From').fill('2025-12-01');
  await field(page, 'To').fill('2025-12-31');
  await page.getByRole('switch', { name: 'File for Xero' }).click();
  await page.getByRole('switch', { name: 'File for QuickBooks' }).click();
  const { files } = await downloadZip(page, 'Export ZIP');

  expect(rowsOf(files['xero.csv']).map(({ Amount }) => Amount)).toEqual(['80.00', '-30.00']);
  expect(rowsOf(files['quickbooks.csv'])).toEqual([
    { Date: '2025-12-01', Description: 'Sales', Amount: '80.00' },
    { Date: '2025-12-31', Description: 'Rent: Stall', Amount: '-30.00' },
  ]);
  const statement = await page.context().newPage();
  await statement.setContent(files['profit-and-loss.html'].toString());
  await expect(statement.getByRole('row', { name: /^Profit/ })).toContainText('50.00');
});
