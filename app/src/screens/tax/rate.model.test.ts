import { rateText, readRate } from './rate.model';

test.each([
  ['20', 20_000],
  [' 20 % ', 20_000],
  ['8.875', 8875],
  ['8,875', 8875],
  ['٧٫٥', 7500],
  ['0', 0],
  ['100', 100_000],
])('“%s” is a rate of %d thousandths of a percent', (typed, rate) => {
  expect(readRate(typed)).toBe(rate);
});

test.each(['', 'vat', '-5', '100.001', '8.8755', '1,000.5'])('“%s” is refused', (typed) => {
  expect(() => readRate(typed)).toThrow('Enter a rate from 0 to 100');
});

test('a rate is written with the locale’s mark and no spare zeros', () => {
  expect(rateText(20_000, 'en-GB')).toBe('20');
  expect(rateText(8875, 'de-DE')).toBe('8,875');
});
