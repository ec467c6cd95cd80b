import { v4 as newId } from 'uuid';
import { openDevice } from '../../../../dev/node/device';
import { todayOn } from '../../services/runtime';
import { readCategoryBook } from '../categoryBook';
import { findEntry, saveEntry } from '../entries';
import { listLedgers } from '../ledgers';

/** Saves an entry as the editor would. `category` is a name. */
export function addEntry(runtime, ledgerId, { category = 'Other', ...fields } = {}) {
  return runtime.database.write(async (tx) => {
    const type = fields.type ?? 'expense';
    const categoryId = (await readCategoryBook(tx, ledgerId)).named(type, category).id;
    const input = {
      id: newId(),
      type,
      amountMinor: 100,
      date: todayOn(runtime),
      categoryId,
      ...fields,
    };
    await saveEntry(tx, ledgerId, input);
    return findEntry(tx, { ledgerId, id: input.id });
  });
}

/** A new install with its first ledger. */
export async function openShop(options) {
  const runtime = await openDevice(options);
  const { read, write } = runtime.database;
  const [ledger] = await read(listLedgers);
  return {
    runtime,
    read,
    write,
    ledger,
    ledgerId: ledger.id,
    add: (fields) => addEntry(runtime, ledger.id, fields),
    book: () => read((db) => readCategoryBook(db, ledger.id)),
  };
}
