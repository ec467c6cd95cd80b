import { Platform } from 'react-native';
import { phone } from '../testing/phone';
import { startOutgoingFile } from './outgoingFile';

afterEach(() => jest.restoreAllMocks());

test('a long file reaches the share sheet whole, and takes the place of the last one', async () => {
  const bytes = Buffer.alloc(1_200_000, 'seven b');
  await (await startOutgoingFile('old.zip', 'application/zip')).append(Uint8Array.of(1));
  const file = await startOutgoingFile('café.zip', 'application/zip');
  await file.append(bytes);

  expect(await file.handOver()).toBe(true);
  expect(phone.shared).toEqual([
    { url: 'file:///my%20cache/outgoing/caf%C3%A9.zip', type: 'application/zip' },
  ]);
  expect([...phone.files.values()].map((written) => written.equals(bytes))).toEqual([true]);
});

test.each([
  ['ios', false],
  ['android', null],
])('on %s a share sheet that reports no success gives %s', async (system, outcome) => {
  jest.replaceProperty(Platform, 'OS', system);
  phone.shareSucceeds = false;
  const file = await startOutgoingFile('books.zip', 'application/zip');
  expect(await file.handOver()).toBe(outcome);
});
