import { keyIdOf } from './keys';
import { codeGroups, readTypedCode } from './recoveryCode';

const CODE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const read = (typed) => readTypedCode(typed, [keyIdOf(CODE)]);

test.each(['', ' ', '-', '\n', '\u00a0'])(
  'a code in any case with %j between its groups is read',
  (gap) => {
    expect(read(` ${codeGroups(CODE).join(gap).toLowerCase()}\n`)).toBe(CODE);
  },
);

test.each([
  [CODE.slice(1), 'this has 31'],
  [CODE.replace('Q', 'O'), 'never has O'],
  [CODE.replace('A', 'B'), 'does not fit'],
])('%s is refused with what is wrong', (typed, reason) =>
  expect(() => read(typed)).toThrow(reason),
);
