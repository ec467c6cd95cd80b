import type { Day, DayRange } from '@tillnote/core/days';
import { PAYMENT_METHODS, type EntryType } from '@tillnote/core/records';
import { readCategoryBook } from '../../storage/categoryBook';
import type { Reader } from '../../storage/database';
import { addUp, byCategory, sumsBy, totalsOf } from '../../storage/totals';
import { barsOver, totalsWithin } from './bars.model';
import { comparedDays, type Period } from './period.model';
import { withShares } from './shares';

async function readBreakdowns(db: Reader, ledgerId: string, range: DayRange) {
  const book = await readCategoryBook(db, ledgerId);
  const sums = await sumsBy(db, { ledgerId, range }, 'categoryId', 'paymentMethod');

  function breakDown(type: EntryType) {
    const ofType = sums.filter((sum) => sum.type === type);
    const methods = [...PAYMENT_METHODS, null].map((paymentMethod) => {
      const totals = addUp(ofType.filter((sum) => sum.paymentMethod === paymentMethod));
      return { paymentMethod, amountMinor: totals[`${type}Minor`] };
    });
    return {
      categories: withShares(byCategory(ofType, book)),
      methods: withShares(methods.filter(({ amountMinor }) => amountMinor > 0)),
    };
  }

  return { income: breakDown('income'), expense: breakDown('expense') };
}

export async function readReport(db: Reader, ledgerId: string, period: Period, today: Day) {
  const { range } = period;
  const days = await sumsBy(db, { ledgerId, range }, 'date');
  const compared = comparedDays(period, today);
  return {
    range,
    totals: addUp(days),
    bars: barsOver(range, days),
    comparison: compared && {
      days: compared,
      soFar: totalsWithin(compared.now, days),
      before: await totalsOf(db, { ledgerId, range: compared.before }),
    },
    ...(await readBreakdowns(db, ledgerId, range)),
  };
}

export type Report = Awaited<ReturnType<typeof readReport>>;
