import fc from 'fast-check';
import { MAX_AMOUNT_MINOR } from '../limits';
import { denominationOf } from './currency';
import { formatMoney, toAmountInput } from './format';
import { parseAmount } from './parse';

const read = (text, currency = 'USD', locale = 'en-US') => {
  const result = parseAmount(text, { ...denominationOf(currency), locale });
  return result.ok ? result.amountMinor : result.problem;
};

test.each([
  ['12.5', 'USD', 'en-US', 1250],
  ['12,50', 'USD', 'en-US', 1250],
  ['12.', 'USD', 'en-US', 1200],
  ['.5', 'USD', 'en-US', 50],
  ['$.99', 'USD', 'en-US', 99],
  ['19.15', 'USD', 'en-US', 1915],
  ['8.29', 'USD', 'en-US', 829],
  ['0.01', 'USD', 'en-US', 1],
  ['$64.10', 'USD', 'en-US', 6410],
  [' 18.50 ', 'USD', 'en-US', 1850],
  ['1,250', 'USD', 'en-US', 125000],
  ['1,250.00', 'USD', 'en-US', 125000],
  ['1.234,56', 'USD', 'en-US', 123456],
  ['12,34', 'EUR', 'de-DE', 1234],
  ['12.34', 'EUR', 'de-DE', 1234],
  ['1.250', 'EUR', 'de-DE', 125000],
  ['1 250', 'EUR', 'fr-FR', 125000],
  ['1 234,56 €', 'EUR', 'fr-FR', 123456],
  ["CHF 1'234.50", 'CHF', 'de-CH', 123450],
  ['1,23,456.78', 'INR', 'en-IN', 12345678],
  ['Rs.50', 'INR', 'en-IN', 5000],
  ['Rp. 48.000', 'IDR', 'en-US', 48000],
  ['1500.00', 'JPY', 'ja-JP', 1500],
  ['1.005', 'KWD', 'en-US', 1005],
  ['0.250', 'KWD', 'de-DE', 250],
  ['١٢٣٫٥٠', 'EGP', 'ar-EG', 12350],
  ['۴۵۶', 'EGP', 'ar-EG', 45600],
  ['9,999,999.99', 'USD', 'en-US', MAX_AMOUNT_MINOR],
])('"%s" in %s (%s) is %d minor units', (text, currency, locale, expected) => {
  expect(read(text, currency, locale)).toBe(expected);
});

test.each([
  ['', 'USD', 'empty'],
  ['20-12-2026', 'USD', 'unreadable'],
  ['20.12.2026', 'USD', 'unreadable'],
  ['20/12', 'USD', 'unreadable'],
  ['1,234,56', 'USD', 'unreadable'],
  ['12 50', 'USD', 'unreadable'],
  ['5k', 'USD', 'unreadable'],
  ['50p', 'GBP', 'unreadable'],
  ['50¢', 'USD', 'unreadable'],
  ['1e3', 'USD', 'unreadable'],
  ['12.345', 'USD', 'tooManyDecimals'],
  ['12.500', 'USD', 'tooManyDecimals'],
  ['12.5', 'JPY', 'tooManyDecimals'],
  ['1,005', 'KWD', 'ambiguous'],
  ['0.00', 'USD', 'zero'],
  ['-5', 'USD', 'negative'],
  ['10000000', 'USD', 'tooLarge'],
])('"%s" in %s is refused as %s', (text, currency, problem) => {
  expect(read(text, currency)).toBe(problem);
});

test('whatever the app writes, in a field or on a row, reads back as the same amount', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'ja-JP', 'pt-BR', 'id-ID'];
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'INR'),
      fc.constantFrom(...locales),
      (amountMinor, currency, locale) => {
        const style = { ...denominationOf(currency), locale };
        expect(read(toAmountInput(amountMinor, style), currency, locale)).toBe(amountMinor);
        expect(read(formatMoney(amountMinor, style), currency, locale)).toBe(amountMinor);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('any jumble of characters gives an amount within the limits, or a reason', () => {
  const piece = fc.oneof(
    fc.nat(9999).map(String),
    fc.constantFrom(...".,' -$€٫٣e", 'Rs.', 'USD'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 6 }),
      fc.constantFrom(0, 2, 3),
      fc.constantFrom('en-US', 'de-DE', 'ar-EG'),
      (pieces, minorDigits, locale) => {
        const result = parseAmount(pieces.join(''), { minorDigits, locale });
        if (!result.ok) return expect(result.message).toMatch(/\.$/);
        expect(Number.isInteger(result.amountMinor)).toBe(true);
        expect(result.amountMinor).toBeGreaterThan(0);
        expect(result.amountMinor).toBeLessThanOrEqual(MAX_AMOUNT_MINOR);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
