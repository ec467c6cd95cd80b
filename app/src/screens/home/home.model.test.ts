import { openShop } from '../../storage/testing/shop';
import { readRecentDays } from './home.model';

test('a day that the list cuts short keeps its whole subtotal and says how many are missing', async () => {
  const { add, read, ledgerId } = await openShop();
  for (let n = 0; n < 30; n++) {
    await add({ date: '2027-01-06', amountMinor: 100 });
    await add({ date: '2027-01-07', amountMinor: 200, type: 'income' });
  }
  const days = await read((db) => readRecentDays(db, ledgerId));
  expect(days.map((day) => ({ ...day, entries: day.entries.length }))).toEqual([
    { day: '2027-01-07', entries: 30, netMinor: 6000, notShown: 0 },
    { day: '2027-01-06', entries: 20, netMinor: -3000, notShown: 10 },
  ]);
});
