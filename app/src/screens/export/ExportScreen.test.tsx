import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import Share from 'react-native-share';
import { openShop } from '../../storage/testing/shop';
import { renderOnPhone } from '../../testing/renderOnPhone';
import { ExportScreen } from './ExportScreen';

const mockDisk = { files: new Map(), isFull: false };

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => mockDisk.files.size > 0,
  mkdir: async () => undefined,
  unlink: async () => mockDisk.files.clear(),
  async appendFile(path, text, encoding) {
    const { files, isFull } = mockDisk;
    if (isFull && files.has(path)) throw new Error('ENOSPC: no space left on device');
    files.set(path, [...(files.get(path) ?? []), ...Buffer.from(text, encoding)]);
  },
}));

async function exportOneEntry() {
  const shop = await openShop();
  await shop.add({ date: '2026-03-01' });
  await renderOnPhone({ Export: ExportScreen }, { shop });
  await screen.findByText('1 entry');
  fireEvent.press(screen.getByText('Export ZIP'));
}

test('dismissing the share sheet is no failure, and the next export works', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  await exportOneEntry();
  await screen.findByText(/^Exported 1 entry/);
  fireEvent.press(await screen.findByText('Export ZIP'));
  await screen.findByText(/^Exported 1 entry/);

  const path = '/cache/outgoing/my-shop_2026-03-01_to_2026-03-01.zip';
  expect(Share.open.mock.calls).toMatchObject(Array(2).fill([{ url: `file://${path}` }]));
  expect(Object.keys(unzipSync(Uint8Array.from(mockDisk.files.get(path))))).toContain(
    'records.csv',
  );
});

test('a full phone is named as the cause, and no part of a ZIP is left', async () => {
  mockDisk.isFull = true;
  await exportOneEntry();
  await screen.findByText(/out of storage/);
  expect(mockDisk.files.size).toBe(0);
});
