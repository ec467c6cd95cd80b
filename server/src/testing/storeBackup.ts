import { randomUUID } from 'node:crypto';
import { succeed, type Client } from './client';

export const BACKUP_PART_ID = 'ab'.repeat(16);

export const newSnapshot = () => ({
  id: randomUUID(),
  seriesId: randomUUID(),
  format: 1,
  keyId: 'cd'.repeat(16),
  label: '',
  partIds: [BACKUP_PART_ID],
});

/** A snapshot of one part. */
export async function storeBackup(owner: Client, part: Buffer) {
  await succeed(owner.put(`/v1/backups/parts/${BACKUP_PART_ID}`, part));
  await succeed(owner.post('/v1/backups', newSnapshot()));
}
