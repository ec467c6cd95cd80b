import { shiftDays, type Day } from '@tillnote/core/days';
import { v5 as derivedId } from 'uuid';
import type { Reader } from '../../storage/database';
import { cashThroughTill, findClose, listCloses, type LedgerDay } from '../../storage/dayCloses';
import { findEntry } from '../../storage/entries';
import { listEntries } from '../../storage/entryList';
import type { DayClose, Entry } from '../../storage/schema';
import { sumsBy, type Sum } from '../../storage/totals';
import type { CashFlow } from './tillSums';

interface LastClose {
  date: Day;
  leftMinor: number;
  /** Cash in less cash out on the unclosed days since. */
  cashSinceMinor: number;
}

export interface TillDay extends LedgerDay {
  cash: CashFlow;
  sums: (Sum & Pick<Entry, 'paymentMethod'>)[];
  /** Entries that may or may not have gone through the till. */
  withoutMethod: Entry[];
  lastClose: LastClose | null;
  close: DayClose | null;
  /** The entry that books the close's over or short. */
  booking: Entry | null;
}

const ASKED_AT_ONCE = 500;

export const bookingIdOf = (close: Pick<DayClose, 'id'>) => derivedId('over or short', close.id);

async function readLastClose(db: Reader, { ledgerId, date }: LedgerDay): Promise<LastClose | null> {
  const [last] = await listCloses(db, ledgerId, { before: date, limit: 1 });
  if (!last) return null;
  const between = { from: shiftDays(last.date, 1), to: shiftDays(date, -1) };
  const { cashInMinor, cashOutMinor } = await cashThroughTill(db, ledgerId, between);
  return {
    date: last.date,
    leftMinor: last.countedMinor,
    cashSinceMinor: cashInMinor - cashOutMinor,
  };
}

export async function readTillDay(db: Reader, { ledgerId, date }: LedgerDay): Promise<TillDay> {
  const thatDay = { ledgerId, range: { from: date, to: date } };
  const close = await findClose(db, { ledgerId, date });
  const booking = close && (await findEntry(db, { ledgerId, id: bookingIdOf(close) }));
  return {
    ledgerId,
    date,
    close,
    booking: booking?.deleted ? null : booking,
    cash: await cashThroughTill(db, ledgerId, thatDay.range),
    sums: await sumsBy(db, thatDay, 'paymentMethod'),
    withoutMethod: await listEntries(
      db,
      { ...thatDay, paymentMethod: null },
      { limit: ASKED_AT_ONCE },
    ),
    lastClose: await readLastClose(db, { ledgerId, date }),
  };
}

/** False once the day's entries have changed in a way that could move what the till should hold. */
export const countStillHolds = ({ close, cash, withoutMethod }: TillDay) =>
  close?.cashInMinor === cash.cashInMinor &&
  close.cashOutMinor === cash.cashOutMinor &&
  withoutMethod.length === 0;
