import type { CellAmount } from './amountCell';
import type { Column } from './columns';
import { bestOf, cellAt, type Row } from './statement';

export type AmountAt = (row: Row, column?: Column) => CellAmount;

const LEAST_SHARE_EXPLAINED = 0.7;

/**
 * If `balance` is a running balance of the `amounts` columns, how each row moved it. A statement
 * may run from old to new or from new to old.
 */
export function balanceMoves(rows: Row[], balance: Column, amounts: Column[], amountAt: AmountAt) {
  const steps = rows
    .filter((row) => cellAt(row, balance))
    .map((row) => ({
      row,
      after: amountAt(row, balance).signedMinor,
      sizes: amounts.map((column) => Math.abs(amountAt(row, column).signedMinor)).filter(Boolean),
    }));
  const movesIn = (ordered: typeof steps) =>
    new Map(
      ordered.flatMap(({ row, after, sizes }, at) => {
        const move = after - (ordered[at - 1]?.after ?? 0);
        return sizes.includes(Math.abs(move)) ? [[row, move] as const] : [];
      }),
    );
  const moves = bestOf([movesIn(steps), movesIn([...steps].reverse())], ({ size }) => size);
  const needed = Math.max(
    2,
    (steps.filter(({ sizes }) => sizes.length).length - 1) * LEAST_SHARE_EXPLAINED,
  );
  return moves && moves.size >= needed ? moves : undefined;
}
