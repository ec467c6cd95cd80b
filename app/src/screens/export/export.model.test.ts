import { rangeOf } from './export.model';

test.each([
  ['Last month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['This quarter', '2026-12-31', '2026-10-01', '2026-12-31'],
  ['Last quarter', '2027-01-01', '2026-10-01', '2026-12-31'],
  ['Last quarter', '2026-05-31', '2026-01-01', '2026-03-31'],
  ['Last year', '2028-02-29', '2027-01-01', '2027-12-31'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(rangeOf(preset, today)).toEqual({ from, to });
});
