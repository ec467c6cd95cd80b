import { floatHint } from './closeDay.view';
import { readCount, startingTexts } from './count.model';

const EUROS = { currency: 'EUR', minorDigits: 2, locale: 'de-DE' };
const POUNDS = { currency: 'GBP', minorDigits: 2, locale: 'en-GB' };
const BLANK = { floatMinor: '', bankedMinor: '', takenHomeMinor: '', countedMinor: '' };
const lastClose = { date: '2027-01-04', leftMinor: 6050, cashSinceMinor: 0 };

test('an empty till can be counted as 0, but the count cannot be left out', () => {
  expect(readCount({ ...BLANK, countedMinor: '0' }, EUROS).errors).toEqual({});
  expect(readCount(BLANK, EUROS).errors).toEqual({ countedMinor: 'Enter what you counted.' });
});

test('a figure that cannot be read gets its own error', () => {
  const { errors } = readCount({ ...BLANK, bankedMinor: '-20', countedMinor: '5' }, EUROS);
  expect(errors).toEqual({ bankedMinor: 'Leave out the minus sign.' });
});

test('a new count opens on the last float, and a recount on its own figures', () => {
  expect(startingTexts({ close: null, lastClose }, EUROS)).toEqual({
    ...BLANK,
    floatMinor: '60,50',
  });

  const close = { floatMinor: 0, bankedMinor: 123456, takenHomeMinor: 5, countedMinor: 0 };
  expect(readCount(startingTexts({ close, lastClose }, EUROS), EUROS)).toEqual({
    count: close,
    errors: {},
  });
});

test('the float is questioned only when cash has moved since the last close', () => {
  expect(floatHint({ lastClose }, POUNDS)).toBe('£60.50 was left in the till on Mon 4 Jan.');
  expect(floatHint({ lastClose: { ...lastClose, cashSinceMinor: 800 } }, POUNDS)).toContain(
    '+£8.00, so check',
  );
});
