import { listCloses } from '../../storage/dayCloses';
import { saveEntry, setEntryDeleted } from '../../storage/entries';
import { selectRecords } from '../../storage/records';
import { ledgers } from '../../storage/schema';
import { openShop } from '../../storage/testing/shop';
import { totalsOf } from '../../storage/totals';
import { bookDifference, closeDay, removeClose, setPaymentMethods } from './closeDay';
import { readTillDay } from './tillDay';
import { overOrShort } from './tillSums';

const DATE = '2027-01-07';
const COUNT = { floatMinor: 5000, bankedMinor: 10000, takenHomeMinor: 2000 };
const EXPECTED = 5000 + 20000 - 1500 - 10000 - 2000;
const PROFIT = 20000 + 9000 - 1500;

let shop, day;
beforeEach(async () => {
  shop = await openShop({ clock: { now: () => new Date(2027, 0, 7, 18).getTime() } });
  day = { ledgerId: shop.ledgerId, date: DATE };
  await shop.add({ type: 'income', amountMinor: 20000, paymentMethod: 'cash' });
  await shop.add({ type: 'income', amountMinor: 9000, paymentMethod: 'card' });
  await shop.add({ amountMinor: 1500, paymentMethod: 'cash' });
});

const till = (date = DATE) => shop.read((db) => readTillDay(db, { ...day, date }));
const count = (countedMinor, date = DATE) =>
  closeDay(shop.runtime, { ...day, date }, { ...COUNT, countedMinor });
const book = () => bookDifference(shop.runtime, day);
const profit = async () => (await shop.read((db) => totalsOf(db, day))).profitMinor;

test('only cash is expected in the till, and closing leaves profit alone', async () => {
  await count(EXPECTED - 300);
  expect(overOrShort((await till()).close)).toBe(-300);
  expect(await profit()).toBe(PROFIT);
});

test('an entry with no payment method is asked about before the count', async () => {
  const sale = await shop.add({ type: 'income', amountMinor: 700 });
  await expect(count(EXPECTED + 700)).rejects.toThrow('how each');

  await setPaymentMethods(shop.runtime, day, { [sale.id]: 'cash' });
  await count(EXPECTED + 700);
  expect(overOrShort((await till()).close)).toBe(0);
});

test.each([-300, 450])(
  'a difference of %d counts once, however often it is closed and booked',
  async (difference) => {
    for (let round = 0; round < 3; round++) {
      await count(EXPECTED + difference);
      await book();
    }
    expect(overOrShort((await till()).close)).toBe(difference);
    expect(await profit()).toBe(PROFIT + difference);
    expect(await shop.read((db) => listCloses(db, day.ledgerId, { limit: 9 }))).toHaveLength(1);
  },
);

test('a booked shortfall follows a new count, and goes once its cause is recorded', async () => {
  await count(EXPECTED - 300);
  await book();
  await count(EXPECTED + 100);
  expect((await till()).booking).toMatchObject({
    type: 'income',
    amountMinor: 100,
    note: 'Till over',
  });

  await shop.add({ type: 'income', amountMinor: 100, paymentMethod: 'cash' });
  await count(EXPECTED + 100);
  expect((await till()).booking).toBeNull();
  expect(await profit()).toBe(PROFIT + 100);
});

test('a count that later entries have overtaken cannot be booked', async () => {
  await count(EXPECTED + 700);
  await shop.add({ type: 'income', amountMinor: 700, paymentMethod: 'cash' });
  await expect(book()).rejects.toThrow('Count the till again');
});

test('a booking that was deleted stays deleted when the day is closed again', async () => {
  await count(EXPECTED - 300);
  await book();
  const { booking } = await till();
  await shop.write((tx) => setEntryDeleted(tx, booking, true));
  await count(EXPECTED - 200);
  expect(await profit()).toBe(PROFIT);
});

test('a booking moved to another day is not expected in that day’s till', async () => {
  await count(EXPECTED - 300);
  await book();
  const { booking } = await till();
  await shop.write((tx) => saveEntry(tx, day.ledgerId, { ...booking, date: '2027-01-06' }));
  expect((await till('2027-01-06')).cash).toEqual({ cashInMinor: 0, cashOutMinor: 0 });
});

test('the float starts from the last close, with the cash of unclosed days pointed out', async () => {
  await count(4000, '2027-01-02');
  await count(6000, '2027-01-04');
  await shop.add({ date: '2027-01-05', type: 'income', amountMinor: 800, paymentMethod: 'cash' });
  expect((await till()).lastClose).toEqual({
    date: '2027-01-04',
    leftMinor: 6000,
    cashSinceMinor: 800,
  });
});

test('removing a close takes its booking along, and closing again reuses its id', async () => {
  await count(EXPECTED - 300);
  await book();
  await removeClose(shop.runtime, day);
  expect((await till()).close).toBeNull();
  expect(await profit()).toBe(PROFIT);

  await count(EXPECTED);
  expect(await shop.read((db) => selectRecords(db, day.ledgerId, 'dayClose'))).toHaveLength(1);
});

test('tomorrow cannot be closed, and Entry only cannot close at all', async () => {
  await expect(count(0, '2027-01-08')).rejects.toThrow('not come yet');
  await shop.write((tx) => tx.update(ledgers).set({ role: 'entry_only' }));
  await expect(count(0)).rejects.toThrow('Ask the owner');
});
