import { selectedLedgerId } from '../../../storage/ledgers';
import { openShop } from '../../../storage/testing/shop';
import { startAutoBackup } from './autoBackup';
import { backUp } from './backUp';

jest.mock('./backUp', () => ({ backUp: jest.fn() }));

let shop, job;
beforeEach(async () => {
  jest.useFakeTimers();
  backUp.mockReset().mockResolvedValue(true);
  shop = await openShop();
  job = startAutoBackup(shop.runtime, {});
});

async function backupsAfter(seconds) {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return backUp.mock.calls.length;
}

test('a sale is backed up within seconds, and a rush of them together after a rest', async () => {
  await shop.write((tx) => selectedLedgerId.write(tx, shop.ledgerId));
  expect(await backupsAfter(600)).toBe(0);
  await shop.add();
  expect(await backupsAfter(3)).toBe(1);
  for (let count = 0; count < 5; count++) await shop.add();
  expect(await backupsAfter(10)).toBe(1);
  expect(await backupsAfter(3600)).toBe(2);
});

test('a sale made during a backup gets one of its own', async () => {
  backUp.mockImplementationOnce(() => shop.add());
  job.wake();
  expect(await backupsAfter(3600)).toBe(2);
});

test('a failure is tried again ever less often, at once when the connection returns, and not once stopped', async () => {
  backUp.mockRejectedValue(new Error('Offline'));
  job.wake();
  expect(await backupsAfter(3 + 30 + 60 + 120)).toBe(4);
  job.wake();
  expect(await backupsAfter(3)).toBe(5);
  job.stop();
  await shop.add();
  expect(await backupsAfter(3600)).toBe(5);
});
