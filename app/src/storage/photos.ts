import { eq, notExists } from 'drizzle-orm';
import { upsertRows } from './bulk';
import type { Reader, Writer } from './database';
import { entries, photos, type Photo } from './schema';

export const findPhoto = (db: Reader, id: string): Promise<Photo | undefined> =>
  db.select().from(photos).where(eq(photos.id, id)).get();

export const putPhotos = (tx: Writer, rows: readonly Photo[]) =>
  upsertRows(tx, photos, [photos.id], rows);

/** A deleted entry still uses its photo, since it can be brought back. */
const isUnused = (db: Reader) =>
  notExists(
    db.select({ id: entries.id }).from(entries).where(eq(entries.receiptPhotoId, photos.id)),
  );

export const hasUnusedPhotos = async (db: Reader) =>
  !!(await db.select().from(photos).where(isUnused(db)).limit(1).get());

export const deleteUnusedPhotos = (tx: Writer): Promise<Photo[]> =>
  tx.delete(photos).where(isUnused(tx)).returning();
