import fc from 'fast-check';
import { runInThisContext } from 'node:vm';
import { readRecentDays } from '../app/src/screens/home/home.model';
import { filterFor, listItems } from '../app/src/screens/records/records.model';
import { periodAround, stepPeriod } from '../app/src/screens/reports/period.model';
import { readHeadline, readReport } from '../app/src/screens/reports/reports.model';
import { readAggregates } from '../app/src/services/ask/categoryDays';
import { exportedRecords } from '../app/src/services/export/testing/exported';
import { todayOn } from '../app/src/services/runtime';
import { readEntryPage } from '../app/src/storage/entryPages';
import { totalsOf } from '../app/src/storage/totals';
import { answerQuestion } from '../server/src/ai/questions/answerQuestion';
import { dayIn, keepBooks, plainRange, plainSum, plusDays, shopHistory } from './totals/plainBooks';

// Jest gives a test a copy of the environment, and the clock does not listen to the copy.
const { env } = runInThisContext('process');
const usualZone = env.TZ;
afterAll(() => (usualZone ? (env.TZ = usualZone) : delete env.TZ));

jest.setTimeout(180_000);

const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Europe/London',
  'America/Santiago',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];

const situation = fc.record({
  history: shopHistory,
  homeCurrency: fc.constantFrom('JPY', 'GBP', 'KWD'),
  locale: fc.constantFrom('en-GB', 'en-US', 'de-DE'),
  now: fc.noBias(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) })),
  writtenIn: fc.constantFrom(...ZONES),
  readIn: fc.constantFrom(...ZONES),
  kind: fc.constantFrom('week', 'month', 'year', 'custom'),
  stepsBack: fc.nat(1),
  customDays: fc.nat(500),
});

const addedUp = (parts, amountOf) => parts.reduce((sum, part) => sum + amountOf(part), 0);

async function checkHome({ read, ledgerId }, rows, today) {
  const month = await read((db) => readHeadline(db, ledgerId, periodAround('month', today), today));
  expect(month.totals).toMatchObject(plainSum(rows, plainRange('month', today, 0)));
  for (const { day, netMinor } of await read((db) => readRecentDays(db, ledgerId))) {
    expect(netMinor).toBe(plainSum(rows, { from: day, to: day }).profitMinor);
  }
}

async function checkReports({ read, ledgerId }, rows, today, period) {
  const report = await read((db) => readReport(db, ledgerId, period, today));
  const expected = plainSum(rows, period.range);
  expect(report.totals).toMatchObject(expected);
  expect(report.comparison.before).toMatchObject(plainSum(rows, report.comparison.days.before));
  for (const { range, totals } of report.bars) expect(totals).toMatchObject(plainSum(rows, range));

  for (const type of ['income', 'expense']) {
    const field = `${type}Minor`;
    const { categories, methods } = report[type];
    expect(addedUp(report.bars, ({ totals }) => totals[field])).toBe(expected[field]);
    expect(addedUp(categories, ({ amountMinor }) => amountMinor)).toBe(expected[field]);
    expect(addedUp(methods, ({ amountMinor }) => amountMinor)).toBe(expected[field]);
    for (const { category, amountMinor } of categories) {
      const own = rows.filter((row) => row.category === category.name);
      expect(amountMinor).toBe(plainSum(own, period.range)[field]);
    }
  }
}

async function checkAllRecords({ read, ledger, runtime, book }, rows, range) {
  const conventions = { minorDigits: ledger.minorDigits, locale: runtime.locale };
  const filter = filterFor(ledger.id, { range, query: '' }, await book(), conventions);
  const pages = [];
  do {
    pages.push(await read((db) => readEntryPage(db, filter, pages.at(-1)?.older ?? null)));
  } while (pages.at(-1).older);

  const listed = listItems(pages).flatMap(({ entry }) => entry ?? []);
  expect(plainSum(listed)).toEqual(plainSum(rows, range));
  expect(await read((db) => totalsOf(db, filter))).toMatchObject(plainSum(rows, range));
}

async function checkAsk({ read, ledger, runtime, book }, rows, today, range) {
  const aggregates = await read((db) => readAggregates(db, ledger.id, today));
  const context = { ...ledger, today, locale: runtime.locale, categories: (await book()).live };
  const ask = (measure) =>
    answerQuestion({
      ...context,
      aggregates,
      earlierQuestions: [],
      question: `${measure} from ${range.from} to ${range.to}`,
    }).figures[0]?.amountMinor;

  expect({
    incomeMinor: ask('income'),
    expenseMinor: ask('expenses'),
    profitMinor: ask('profit'),
  }).toEqual(plainSum(rows, range));
}

async function checkCsv({ ledger, runtime }, rows, range) {
  const records = (await exportedRecords(runtime, ledger.id, range)).map((record) => {
    const [whole, decimals = ''] = record.Amount.split(/[.,]/);
    expect(decimals).toHaveLength(ledger.minorDigits);
    return {
      date: record.Date,
      type: record.Type.toLowerCase(),
      amountMinor: Number(whole + decimals),
    };
  });
  expect(plainSum(records)).toEqual(plainSum(rows, range));
}

test('Home, Reports, All records, Ask and the CSV all agree with a plain sum', () =>
  fc.assert(
    fc.asyncProperty(
      situation,
      async ({ history, now, writtenIn, readIn, kind, stepsBack, customDays, ...device }) => {
        env.TZ = writtenIn;
        const { shop, rows } = await keepBooks(history, dayIn(writtenIn, now), {
          ...device,
          clock: { now: () => now },
        });

        env.TZ = readIn;
        const today = todayOn(shop.runtime);
        expect(today).toBe(dayIn(readIn, now));

        const isCustom = kind === 'custom';
        const range = isCustom
          ? { from: plusDays(today, -customDays), to: today }
          : plainRange(kind, today, stepsBack);
        const period = isCustom
          ? { kind, range }
          : stepPeriod(periodAround(kind, today), -stepsBack);
        expect(period.range).toEqual(range);

        await checkHome(shop, rows, today);
        await checkReports(shop, rows, today, period);
        await checkAllRecords(shop, rows, range);
        await checkAsk(shop, rows, today, range);
        await checkCsv(shop, rows, range);
        await shop.runtime.database.close();
      },
    ),
    { seed: 2027, numRuns: 40 },
  ));
