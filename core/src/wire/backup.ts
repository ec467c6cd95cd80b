import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../limits';
import { momentSchema } from '../records';

export const MAX_BACKUP_PART_BYTES = MAX_PHOTO_BYTES + 2 ** 10;
/** What the server holds for one account, over all its snapshots. */
export const BACKUP_ALLOWANCE = { bytes: 10 * 10 ** 9, parts: 100_000, snapshots: 200 };

const digestSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const partParamsSchema = z.object({ partId: digestSchema });

export const partListSchema = z.object({
  partIds: z.array(digestSchema).max(BACKUP_ALLOWANCE.parts),
});

const described = {
  id: z.uuid(),
  format: z.int32().min(1),
  /** Tells which recovery code opens it, and nothing of the code. */
  keyId: digestSchema,
  /** Encrypted: what the owner picks it by. */
  label: z.base64().max(2000),
};

export const newSnapshotSchema = z.object({
  ...described,
  /** A snapshot only ever pushes out older ones of its own series. Each install has its own. */
  seriesId: z.uuid(),
  partIds: partListSchema.shape.partIds.min(1),
});

export const snapshotSchema = z.object({
  ...described,
  createdAt: momentSchema,
  sizeBytes: z.int().min(0),
});

export const snapshotListSchema = z.object({ snapshots: z.array(snapshotSchema) });

export type NewSnapshot = z.infer<typeof newSnapshotSchema>;
export type StoredSnapshot = z.infer<typeof snapshotSchema>;
