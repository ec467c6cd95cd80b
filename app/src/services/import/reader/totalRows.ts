import type { AmountAt } from './balance';
import type { Column } from './columns';
import type { Row } from './statement';
import { BALANCE_LINES, TOTAL_WORDS } from './vocabulary/cells';
import { wordsIn } from './vocabulary/wordList';

/**
 * Makes the test for totals and balances, to be called on each row in turn. A dated "Total" may be
 * a petrol station or a day's takings, so there the sum of the rows above must prove it.
 */
export function totalSpotter(money: Column[], amountAt: AmountAt) {
  const sums = money.map((column) => ({ column, overall: 0, sinceLast: 0 }));
  let rowsAdded = 0;

  const addsUp = (row: Row) =>
    rowsAdded > 1 &&
    money.some((column) => amountAt(row, column).signedMinor !== 0) &&
    sums.every(({ column, overall, sinceLast }) =>
      [0, overall, sinceLast].includes(amountAt(row, column).signedMinor),
    );

  function isTotal(row: Row, isDated: boolean): boolean {
    const words = wordsIn(row);
    if (BALANCE_LINES.isIn(words)) return true;
    if (TOTAL_WORDS.isIn(words)) return !isDated || addsUp(row);
    return !isDated && !/[a-z]{4}/.test(words) && addsUp(row);
  }

  return (row: Row, isDated: boolean): boolean => {
    if (isTotal(row, isDated)) {
      for (const sum of sums) sum.sinceLast = 0;
      return true;
    }
    for (const sum of sums) {
      const { signedMinor } = amountAt(row, sum.column);
      sum.overall += signedMinor;
      sum.sinceLast += signedMinor;
    }
    rowsAdded++;
    return false;
  };
}
