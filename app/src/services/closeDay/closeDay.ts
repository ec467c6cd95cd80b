import { MAX_AMOUNT_MINOR } from '@tillnote/core/limits';
import {
  dayCloseSchema,
  signedAmount,
  type PaymentMethod,
  type RecordOf,
} from '@tillnote/core/records';
import { Refusal } from '@tillnote/core/refusal';
import { v5 as derivedId } from 'uuid';
import { readCategoryBook } from '../../storage/categoryBook';
import type { Writer } from '../../storage/database';
import type { LedgerDay } from '../../storage/dayCloses';
import { saveEntry, setEntryDeleted } from '../../storage/entries';
import { ledgerToChange } from '../../storage/ledgers';
import { editRecords } from '../../storage/records';
import type { Ledger } from '../../storage/schema';
import { todayOn, type Runtime } from '../runtime';
import { bookingIdOf, countStillHolds, readTillDay, type TillDay } from './tillDay';
import { overOrShort, type TillCount } from './tillSums';

const changeTill = (
  { database }: Runtime,
  day: LedgerDay,
  change: (tx: Writer, till: TillDay, ledger: Ledger) => Promise<void>,
) =>
  database.write(async (tx) => {
    const ledger = await ledgerToChange(tx, day.ledgerId, 'closeDay');
    await change(tx, await readTillDay(tx, day), ledger);
  });

async function writeBooking(
  tx: Writer,
  { ledgerId, booking }: TillDay,
  close: RecordOf<'dayClose'>,
) {
  const difference = overOrShort(close);
  if (difference === (booking ? signedAmount(booking) : 0)) return;
  if (booking && difference === 0) return setEntryDeleted(tx, booking, true);
  if (Math.abs(difference) > MAX_AMOUNT_MINOR) {
    throw new Refusal('That difference is too large to book. Check the count.');
  }
  const type = difference > 0 ? 'income' : 'expense';
  const usualFiling = {
    categoryId: (await readCategoryBook(tx, ledgerId)).other(type).id,
    note: difference > 0 ? 'Till over' : 'Till short',
  };
  const { categoryId, note } = booking?.type === type ? booking : usualFiling;
  await saveEntry(tx, ledgerId, {
    id: bookingIdOf(close),
    type,
    categoryId,
    note,
    amountMinor: Math.abs(difference),
    date: close.date,
    source: 'close',
    paymentMethod: 'cash',
    taxMinor: null,
  });
}

/** `methods` is keyed by entry id. */
export const setPaymentMethods = (
  runtime: Runtime,
  day: LedgerDay,
  methods: Record<string, PaymentMethod | null>,
) =>
  changeTill(runtime, day, (tx, { withoutMethod }, ledger) => {
    const answered = withoutMethod
      .map((entry) => ({ ...entry, paymentMethod: methods[entry.id] ?? null }))
      .filter(({ paymentMethod }) => paymentMethod);
    return editRecords(tx, ledger, 'entry', answered);
  });

/** Closing a day again replaces its count, and an over or short already booked follows it. */
export const closeDay = (runtime: Runtime, day: LedgerDay, count: TillCount) =>
  changeTill(runtime, day, async (tx, till, ledger) => {
    if (till.date > todayOn(runtime)) throw new Refusal('That day has not come yet.');
    if (till.withoutMethod.length > 0) {
      throw new Refusal('First say how each of the day’s entries was paid.');
    }
    const close = dayCloseSchema.parse({
      ...count,
      ...till.cash,
      // Every phone arrives at the same id, so a day never has two closes.
      id: till.close?.id ?? derivedId(till.date, ledger.id),
      date: till.date,
      deleted: false,
      updatedAt: tx.now,
    });
    await editRecords(tx, ledger, 'dayClose', [close]);
    if (till.booking) await writeBooking(tx, till, close);
  });

export const bookDifference = (runtime: Runtime, day: LedgerDay) =>
  changeTill(runtime, day, (tx, till) => {
    if (!till.close || !countStillHolds(till)) {
      throw new Refusal('The day’s entries have changed. Count the till again first.');
    }
    return writeBooking(tx, till, till.close);
  });

/** Takes the booked over or short with it. */
export const removeClose = (runtime: Runtime, day: LedgerDay) =>
  changeTill(runtime, day, async (tx, { close, booking }, ledger) => {
    if (close) await editRecords(tx, ledger, 'dayClose', [{ ...close, deleted: true }]);
    if (booking) await setEntryDeleted(tx, booking, true);
  });
