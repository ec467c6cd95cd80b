import type { CategoryDayTotal } from '@tillnote/core/aggregates';
import type { DayRange } from '@tillnote/core/days';
import { readCategoryBook } from '../../storage/categoryBook';
import type { Reader } from '../../storage/database';
import { sumsBy } from '../../storage/totals';

/** A ledger's totals by day and category, under the names that the categories have today. */
export async function readCategoryDays(db: Reader, ledgerId: string, range?: DayRange) {
  const book = await readCategoryBook(db, ledgerId);
  const sums = await sumsBy(db, { ledgerId, range }, 'date', 'categoryId');
  return sums.map((sum): CategoryDayTotal => {
    const { date, type, amountMinor, count } = sum;
    return { date, type, amountMinor, count, category: book.of(sum).name };
  });
}
