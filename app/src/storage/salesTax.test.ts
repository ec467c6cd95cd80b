import { setCategoryTaxRate } from './categories';
import { findEntry } from './entries';
import { setLedgerTaxRate } from './salesTax';
import { openShop } from './testing/shop';

let shop;
beforeEach(async () => (shop = await openShop()));

const setRate = (taxRate) => shop.write((tx) => setLedgerTaxRate(tx, shop.ledgerId, taxRate));
const expense = async (name) => (await shop.book()).named('expense', name);

test('turning sales tax on puts none on wages, unless the owner then says so', async () => {
  await setRate(20_000);
  const wages = await expense('Wages');
  expect(wages.taxRate).toBe(0);
  expect((await expense('Stock')).taxRate).toBeNull();

  await shop.write((tx) => setCategoryTaxRate(tx, wages, null));
  await setRate(21_000);
  expect((await expense('Wages')).taxRate).toBeNull();
});

test('changing the rate or turning it off never rewrites an entry', async () => {
  await setRate(20_000);
  const entry = await shop.add({ amountMinor: 1200, taxMinor: 200 });
  await setRate(5000);
  await setRate(null);
  expect(await shop.read((db) => findEntry(db, entry))).toEqual(entry);
});
