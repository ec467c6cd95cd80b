import { v4 as newId } from 'uuid';
import { todayOn, type Runtime } from '../../app/src/services/runtime';
import { readCategoryBook } from '../../app/src/storage/categoryBook';
import type { Writer } from '../../app/src/storage/database';
import { newEntry } from '../../app/src/storage/entries';
import { insertLedger, listLedgers, selectedLedgerId } from '../../app/src/storage/ledgers';
import { putRecords } from '../../app/src/storage/records';
import { dropUntouchedStarter } from '../../app/src/storage/starterLedger';
import { sampleTrade } from './sampleTrade';

const NAME = 'Sample café';
// A year, and the month before it to compare with.
const DAYS = 400;

async function insertSample(tx: Writer, today: string) {
  const ledger = await insertLedger(tx, NAME, 'GBP');
  const book = await readCategoryBook(tx, ledger.id);
  const trade = sampleTrade(today, DAYS);
  const entries = trade.map(({ category, ...fields }, index) => {
    const categoryId = (book.named(fields.type, category) ?? book.other(fields.type)).id;
    return newEntry(ledger, tx.now - trade.length + index, { ...fields, id: newId(), categoryId });
  });
  await putRecords(tx, ledger.id, 'entry', entries, 'local');
  return ledger;
}

/** Opens the sample in a ledger of its own, so that it never mixes with real entries. */
export const loadSampleCafe = (runtime: Runtime) =>
  runtime.database.write(async (tx) => {
    const loaded = (await listLedgers(tx)).find(({ name }) => name === NAME);
    const ledger = loaded ?? (await insertSample(tx, todayOn(runtime)));
    await selectedLedgerId.write(tx, ledger.id);
    await dropUntouchedStarter(tx);
  });
