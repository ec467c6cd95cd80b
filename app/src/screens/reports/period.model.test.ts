import { comparedDays, periodAround, stepPeriod } from './period.model';
import { describeComparison } from './period.view';

const days = (text) => {
  const [from, to] = text.split(' ');
  return { from, to };
};
const custom = (text) => ({ kind: 'custom', range: days(text) });

test.each([
  ['week', '2027-01-07', '2027-01-04 2027-01-07', '2026-12-28 2026-12-31'],
  ['month', '2027-01-07', '2027-01-01 2027-01-07', '2026-12-01 2026-12-07'],
  ['month', '2027-03-30', '2027-03-01 2027-03-30', '2027-02-01 2027-02-28'],
  ['month', '2027-02-28', '2027-02-01 2027-02-28', '2027-01-01 2027-01-28'],
  ['year', '2028-02-29', '2028-01-01 2028-02-29', '2027-01-01 2027-02-28'],
  ['year', '2028-03-01', '2028-01-01 2028-03-01', '2027-01-01 2027-03-01'],
])('a %s under way on %s meets the same days of the one before', (kind, today, now, before) => {
  expect(comparedDays(periodAround(kind, today), today)).toEqual({
    now: days(now),
    before: days(before),
  });
});

test('a finished month meets the whole month before, however long that was', () => {
  expect(comparedDays(periodAround('month', '2027-02-10'), '2027-03-01')).toEqual({
    now: days('2027-02-01 2027-02-28'),
    before: days('2027-01-01 2027-01-31'),
  });
});

test('a period that has not begun is compared with nothing', () => {
  expect(comparedDays(periodAround('month', '2027-02-10'), '2027-01-31')).toBeNull();
});

test('custom days step by their own length, and whole months by months', () => {
  expect(stepPeriod(custom('2027-03-05 2027-03-14'), -1)).toEqual(custom('2027-02-23 2027-03-04'));
  expect(stepPeriod(custom('2027-01-01 2027-03-31'), 1)).toEqual(custom('2027-04-01 2027-06-30'));
});

test.each(['week', 'month', 'year'])('stepping by %s stays on the calendar, both ways', (kind) => {
  let period = periodAround(kind, '2027-01-31');
  for (let step = 0; step < 60; step++) {
    const next = stepPeriod(period, 1);
    expect(next).toEqual(periodAround(kind, next.range.from));
    expect(stepPeriod(next, -1)).toEqual(period);
    period = next;
  }
});

test('the arrows stop at the first and last day that an entry can have', () => {
  expect(stepPeriod(periodAround('year', '1900-06-01'), -1)).toBeNull();
  expect(stepPeriod(periodAround('year', '2999-06-01'), 1)).toBeNull();
});

test('the screen names the days that it compares', () => {
  const compared = comparedDays(periodAround('month', '2027-03-30'), '2027-03-30');
  expect(describeComparison(compared, 'en-GB')).toBe(
    '1 Mar – 30 Mar 2027 against 1 Feb – 28 Feb 2027',
  );
});
