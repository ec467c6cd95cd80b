import { saveEntry, setEntryDeleted } from '../../storage/entries';
import { insertLedger } from '../../storage/ledgers';
import { addEntry, openShop } from '../../storage/testing/shop';
import { asTheShopFilesIt, readShopMemory } from './shopMemory';
import { draftOf } from './testing/drafts';

const NO_IDEA = { category: 'Other', unsure: ['category'] };

async function shopThatFiled(filings) {
  let now = Date.UTC(2026, 4, 21);
  const shop = await openShop({ clock: { now: () => now++ } });
  const entries = [];
  for (const [note, category] of Object.entries(filings))
    entries.push(await shop.add({ note, category }));
  async function file(note, guess = NO_IDEA) {
    const recall = await shop.read((db) => readShopMemory(db, shop.ledgerId));
    const { category, unsure } = asTheShopFilesIt(draftOf({ note, ...guess }), recall);
    return unsure.includes('category') ? `${category}?` : category;
  }
  return { ...shop, entries, file };
}

test.each(['Oat milk', 'OAT MILKS', 'some more oat milk', '6 oat milk'])(
  '"%s" goes where oat milk went, whatever the server guessed',
  async (note) => {
    const { file } = await shopThatFiled({ 'Oat milk': 'Supplies' });
    expect(await file(note, { category: 'Stock' })).toBe('Supplies');
  },
);

test.each([
  ['Café Müller', 'CAFE MULLER'],
  ["Pat's Paper Mill", 'PATSPAPERMILL'],
  ['Northgate Traders Ltd', 'CARD PAYMENT TO NORTHGATE TRADERS 4471 12MAR'],
  ['咖啡豆', '咖啡豆'],
])('the supplier %s is known when written %s', async (filed, written) => {
  const { file } = await shopThatFiled({ [filed]: 'Office' });
  expect(await file(written)).toBe('Office');
});

test('the latest correction wins, even on an older entry', async () => {
  const shop = await shopThatFiled({ Cups: 'Stock', cups: 'Stock' });
  const categoryId = (await shop.book()).named('expense', 'Supplies').id;
  await shop.write((tx) => saveEntry(tx, shop.ledgerId, { ...shop.entries[0], categoryId }));
  expect(await shop.file('Cups')).toBe('Supplies');
});

test('one shared word is only a suggestion, and never overrules a sure guess', async () => {
  const { file } = await shopThatFiled({ Coffee: 'Stock' });
  expect(await file('Coffee grinder', { category: 'Equipment' })).toBe('Equipment');
  expect(await file('Coffee from Dani')).toBe('Stock?');
});

test('a shared phrase overrules a guess with a mark, but not a category that was named', async () => {
  const { file } = await shopThatFiled({ 'Coffee machine': 'Equipment' });
  expect(await file('Coffee machine jug', { category: 'Supplies' })).toBe('Equipment?');
  expect(await file('Coffee machine repair', { category: 'Repairs' })).toBe('Repairs');
});

test('words that have gone two ways, months and bank filler teach nothing', async () => {
  const { file } = await shopThatFiled({
    'Van insurance': 'Insurance',
    'Van diesel': 'Transport',
    'Direct debit to Acme for March': 'Rent',
  });
  expect(await file('Van wash')).toBe('Other?');
  expect(await file('Direct debit to Zenith for March')).toBe('Other?');
});

test('nothing is learnt from Other, a deleted entry, the other type or another ledger', async () => {
  const shop = await shopThatFiled({ Flour: 'Office', Sugar: 'Other' });
  await shop.write((tx) => setEntryDeleted(tx, shop.entries[0], true));
  await shop.add({ type: 'income', category: 'Tips', note: 'Eggs' });
  const stall = await shop.write((tx) => insertLedger(tx, 'Stall', 'GBP'));
  await addEntry(shop.runtime, stall.id, { category: 'Office', note: 'Butter' });
  for (const note of ['Flour', 'Sugar', 'Eggs', 'Butter', '']) {
    expect(await shop.file(note, { category: 'Stock' })).toBe('Stock');
  }
});
