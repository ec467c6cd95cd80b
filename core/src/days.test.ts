import { describeDay, formatDayRange } from './dayFormat';
import { dayCount, daySchema, monthOf, shiftMonths, weekOf } from './days';

test('a week runs from Monday to Sunday, across a new year too', () => {
  const week = { from: '2026-12-28', to: '2027-01-03' };
  expect(['2026-12-28', '2027-01-01', '2027-01-03'].map(weekOf)).toEqual([week, week, week]);
});

test('a month ends on its own last day', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(dayCount(monthOf('2027-03-31'))).toBe(31);
  expect(shiftMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each(['2027-02-30', '0027-01-07', '07/01/2027', ''])('"%s" is not a day', (text) => {
  expect(daySchema.safeParse(text).success).toBe(false);
});

test('days are written as the locale writes them', () => {
  expect(describeDay('2027-01-06', '2027-01-07', 'en-GB')).toBe('Yesterday');
  expect(describeDay('2026-08-01', '2027-01-07', 'en-US')).toBe('Sat, Aug 1, 2026');
  expect(formatDayRange(weekOf('2027-01-07'), 'en-GB')).toBe('4 Jan – 10 Jan 2027');
});
