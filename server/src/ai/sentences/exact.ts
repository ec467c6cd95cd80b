import { MAX_AMOUNT_MINOR } from '@tillnote/core/limits';

/** A number as a count of millionths, so that no amount passes through a float. */
export type Exact = bigint;

export const ONE: Exact = 1_000_000n;

/** 1250 with two decimals is 12.50. */
export const exact = (digits: number | string, decimals = 0): Exact =>
  (BigInt(digits) * ONE) / 10n ** BigInt(decimals);

export const isWhole = (value: Exact) => value % ONE === 0n;

export const isWholeBetween = (value: Exact, least: number, most: number) =>
  isWhole(value) && value >= exact(least) && value <= exact(most);

/** Null where the ledger cannot hold the value as it is: nothing is rounded. */
export function toMinor(value: Exact, minorDigits: number): number | null {
  const unit = exact(1, minorDigits);
  const fits = value > 0n && value % unit === 0n && value / unit <= MAX_AMOUNT_MINOR;
  return fits ? Number(value / unit) : null;
}
