import { inGregorian } from './dayFormat';
import { daySchema, type Day } from './days';
import { toAsciiDigits } from './money/digits';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The order in which a locale writes a date in digits. */
export function dateOrderOf(locale: string): DateOrder {
  const written = toAsciiDigits(new Date(1999, 10, 22).toLocaleDateString(inGregorian(locale)));
  if (/^\D*1999/.test(written)) return 'ymd';
  return /^\D*11/.test(written) ? 'mdy' : 'dmy';
}

/** The day with these numbers, or null where the calendar has none. */
export function dayFrom(year: number, month: number, dayOfMonth: number): Day | null {
  const day = [year, month, dayOfMonth].map((part) => String(part).padStart(2, '0')).join('-');
  return daySchema.safeParse(day).success ? day : null;
}
