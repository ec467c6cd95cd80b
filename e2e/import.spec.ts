import { chooseFile } from './support/archives';
import {
  button,
  choice,
  entryRows,
  goBack,
  heading,
  openSetting,
  openTab,
  shown,
  totalCard,
  typeEntry,
} from './support/steps';
import { expect, openApp, test } from './support/test';

const STATEMENT = `Business account
Date;Details;Paid out;Paid in
2 Mar;Hill Dairy 0412;12,50;
2 Mar;Hill Dairy 0412;12,50;
3 Mar;To savings;500,00;
4 Mar;Ironmonger;8,00;
5 Mar;SUMUP PAYOUT;;310,00
5 Mar;Bakery;ask Jo;
6 Mar;Wedding cake;;1.200,00
9 Mar;To savings;250,00;
`;

async function openStatement(page) {
  await openSetting(page, 'Import');
  await chooseFile(page, 'Choose a file', {
    name: 'march.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(STATEMENT),
  });
  await expect(shown(page, 'have no year')).toBeVisible();
  await choice(page, String(new Date().getFullYear() - 1)).click();
}

async function goHome(page) {
  await goBack(page);
  await openTab(page, 'Home');
}

test('an owner checks a bank statement, imports it offline, cannot double it, and undoes it', async ({
  page,
  context,
}) => {
  const date = `${new Date().getFullYear() - 1}-03-03`;
  await openApp(page);
  await typeEntry(page, { amount: '8', date });
  await typeEntry(page, { type: 'Income', amount: '315', date });
  await context.setOffline(true);
  await openStatement(page);

  for (const warning of ['1 row looks like an entry you already have', 'would count twice']) {
    await button(page.getByRole('status').filter({ hasText: warning }), 'Leave out').click();
  }
  await page.getByRole('checkbox', { name: 'To savings' }).click();
  await button(page, 'Category of Hill Dairy').click();
  await choice(page, 'Stock').click();
  await button(page, 'Show').click();
  await expect(shown(page, 'Row 8: “ask Jo” is not an amount.')).toBeVisible();
  await expect(totalCard(page, 'Profit')).toContainText('£1,175.00');
  await button(page, 'Import 3 entries').click();
  await expect(heading(page, '3 entries imported')).toBeVisible();
  await goHome(page);
  await expect(entryRows(page)).toHaveCount(5);
  await expect(entryRows(page).filter({ hasText: /Hill Dairy.*Stock/ })).toHaveCount(2);

  await openStatement(page);
  await expect(shown(page, '3 rows are in this ledger already')).toBeVisible();
  await expect(button(page, 'Import 0 entries')).toBeDisabled();
  await button(page, 'Cancel').click();

  await button(page, 'Undo march.csv').click();
  await button(page, 'Undo import').click();
  await expect(heading(page, 'Past imports')).toBeHidden();
  await goHome(page);
  await expect(entryRows(page)).toHaveCount(2);
});
