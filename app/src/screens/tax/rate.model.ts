import { decimalMarkOf } from '@tillnote/core/money/format';
import { parseAmount } from '@tillnote/core/money/parse';
import { TAX_RATE_DIGITS, taxRateSchema } from '@tillnote/core/money/tax';
import { Refusal } from '@tillnote/core/refusal';

/** A rate never has thousands, so either mark is its decimal mark. */
export function readRate(typed: string): number {
  const figure = typed.replace(/[%％٪]/, '');
  const decimalMark = figure.includes(',') ? ',' : '.';
  const parsed = parseAmount(figure, { minorDigits: TAX_RATE_DIGITS, decimalMark });
  if (!parsed.ok && parsed.problem === 'zero') return 0;
  if (parsed.ok && taxRateSchema.safeParse(parsed.amountMinor).success) return parsed.amountMinor;
  throw new Refusal(`Enter a rate from 0 to 100, with up to ${TAX_RATE_DIGITS} decimals.`);
}

/** 8,875 is "8.875" and 20,000 is "20". */
export const rateText = (taxRate: number, locale: string) =>
  String(taxRate / 10 ** TAX_RATE_DIGITS).replace('.', decimalMarkOf(locale));
