import { z } from 'zod';

const WHOLE = 100_000;

/** Thousandths of a percent, since rates such as 8.875% exist: 20% is 20,000. */
export const taxRateSchema = z.int().min(0).max(WHOLE);
export const TAX_RATE_DIGITS = 3;

/** The tax inside a price that includes it, rounded half up in whole numbers. */
export function includedTax(amountMinor: number, taxRate: number): number {
  const gross = WHOLE + taxRate;
  const doubled = 2 * amountMinor * taxRate + gross;
  return (doubled - (doubled % (2 * gross))) / (2 * gross);
}

interface Taxed {
  taxRate: number | null;
}

/** The tax that a new entry starts with: none while the ledger has no rate. */
export function defaultTax(amountMinor: number, ledger: Taxed, category?: Taxed): number | null {
  if (ledger.taxRate === null) return null;
  return includedTax(amountMinor, category?.taxRate ?? ledger.taxRate);
}
