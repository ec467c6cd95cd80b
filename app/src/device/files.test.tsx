import { phone } from '../testing/phone';
import { deviceFiles } from './files';

const PATH = 'photos/receipt.jpg';

test('a file is written, replaced, read and removed', async () => {
  await deviceFiles.write(PATH, Uint8Array.of(1, 2, 3));
  await deviceFiles.write(PATH, Uint8Array.of(0, 255));
  expect(await deviceFiles.read(PATH)).toEqual(Uint8Array.of(0, 255));

  await deviceFiles.remove(PATH);
  await deviceFiles.remove(PATH);
  expect(await deviceFiles.read(PATH)).toBeNull();
  expect(phone.files.size).toBe(0);
});

test('a write that fills the phone leaves the earlier file, and no part of the new one', async () => {
  await deviceFiles.write(PATH, Uint8Array.of(1, 2, 3));
  phone.freeBytes = 2;
  await expect(deviceFiles.write(PATH, Uint8Array.of(4, 5, 6))).rejects.toThrow('ENOSPC');
  expect(await deviceFiles.read(PATH)).toEqual(Uint8Array.of(1, 2, 3));
  expect(phone.files.size).toBe(1);
});
