import fc from 'fast-check';
import { removeCategory } from '../../app/src/storage/categories';
import { saveEntry, setEntryDeleted } from '../../app/src/storage/entries';
import { openShop } from '../../app/src/storage/testing/shop';

// The books as a plain list, with a calendar that shares no code with the app's.

const DAY_MS = 86_400_000;
const written = (moment) => new Date(moment).toISOString().slice(0, 10);

export const plusDays = (day, days) => written(Date.parse(day) + days * DAY_MS);
export const dayIn = (timeZone, moment) => new Date(moment).toLocaleDateString('sv', { timeZone });

export function plainRange(kind, today, stepsBack) {
  const date = new Date(today);
  if (kind === 'week') {
    const from = plusDays(today, -((date.getUTCDay() + 6) % 7) - 7 * stepsBack);
    return { from, to: plusDays(from, 6) };
  }
  const [first, length] =
    kind === 'year' ? [-12 * stepsBack, 12] : [date.getUTCMonth() - stepsBack, 1];
  const year = date.getUTCFullYear();
  return {
    from: written(Date.UTC(year, first, 1)),
    to: written(Date.UTC(year, first + length, 0)),
  };
}

export function plainSum(rows, range?) {
  const sums = { income: 0, expense: 0 };
  for (const { date, type, amountMinor } of rows) {
    if (!range || (date >= range.from && date <= range.to)) sums[type] += amountMinor;
  }
  return {
    incomeMinor: sums.income,
    expenseMinor: sums.expense,
    profitMinor: sums.income - sums.expense,
  };
}

const entry = fc.record({
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.oneof(
    fc.integer({ min: 1, max: 5000 }),
    fc.integer({ min: 1, max: 999_999_999 }),
  ),
  paymentMethod: fc.constantFrom('cash', 'card', 'transfer', null),
  daysAgo: fc.oneof(fc.integer({ min: -5, max: 40 }), fc.integer({ min: -40, max: 700 })),
  category: fc.nat(),
});

export const shopHistory = fc.array(
  fc.record({
    deed: fc.oneof(
      { weight: 4, arbitrary: fc.constant('add') },
      fc.constantFrom('edit', 'edit', 'delete', 'delete', 'bringBack', 'removeCategory'),
    ),
    target: fc.nat(),
    entry,
  }),
  { maxLength: 160, size: 'max' },
);

const pick = (list, index) => list[index % list.length];

/** Plays a history into the app and into a plain list. The last deed is a sale left dated today. */
export async function keepBooks(history, today, device) {
  const shop = await openShop(device);
  const book = await shop.book();
  const names = {
    income: ['Sales', 'Services', 'Tips', 'Other'],
    expense: ['Stock', 'Rent', 'Wages', 'Office', 'Other'],
  };
  const rows = [];

  for (const {
    deed,
    target,
    entry: { daysAgo, ...chosen },
  } of history) {
    const { type } = chosen;
    const category = pick(names[type], chosen.category);
    const fields = { ...chosen, category, date: plusDays(today, -daysAgo) };
    const row = pick(rows, target);
    if (deed === 'add' || !row) {
      rows.push({ ...fields, id: (await shop.add(fields)).id });
    } else if (deed === 'edit') {
      const categoryId = book.named(type, category).id;
      await shop.write((tx) => saveEntry(tx, shop.ledgerId, { ...fields, id: row.id, categoryId }));
      Object.assign(row, fields, { deleted: false });
    } else if (deed !== 'removeCategory') {
      row.deleted = deed === 'delete';
      await shop.write((tx) =>
        setEntryDeleted(tx, { ledgerId: shop.ledgerId, id: row.id }, row.deleted),
      );
    } else if (category !== 'Other') {
      names[type] = names[type].filter((name) => name !== category);
      const successor = pick(names[type], target);
      await shop.write((tx) =>
        removeCategory(tx, book.named(type, category), book.named(type, successor).id),
      );
      for (const moved of rows.filter((each) => each.category === category))
        moved.category = successor;
    }
  }

  const sale = { type: 'income', amountMinor: 45, category: 'Other' };
  await shop.add(sale);
  return { shop, rows: [...rows.filter(({ deleted }) => !deleted), { ...sale, date: today }] };
}
