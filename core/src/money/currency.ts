import { data as isoCurrencies } from 'currency-codes';
import { z } from 'zod';

export interface Currency {
  code: string;
  name: string;
  minorDigits: number;
  countries: string[];
}

export const denominationSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  minorDigits: z.int().min(0).max(4),
});

/** What a ledger counts in. A ledger stores its digits, so new locale data cannot move them. */
export type Denomination = z.infer<typeof denominationSchema>;

const PLACEHOLDER_CODES = ['XTS', 'XXX'];
// ISO gives the rupiah two digits, but no till has printed them for decades.
const DIGITS_IN_PRACTICE: Record<string, number> = { IDR: 0 };
const NEWER_THAN_THE_LIST = [
  {
    code: 'XCG',
    name: 'Caribbean Guilder',
    minorDigits: 2,
    countries: ['Curaçao', 'Sint Maarten'],
  },
];

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !PLACEHOLDER_CODES.includes(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    countries,
    name: currency,
    minorDigits: DIGITS_IN_PRACTICE[code] ?? digits,
  }))
  .concat(NEWER_THAN_THE_LIST);

export const findCurrency = (code: string) => CURRENCIES.find((each) => each.code === code);

export function denominationOf(currency: string): Denomination {
  return { currency, minorDigits: findCurrency(currency)?.minorDigits ?? 2 };
}
