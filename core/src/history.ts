import { z } from 'zod';
import { denominationSchema } from './money/currency';
import { entrySchema, momentSchema, nameSchema } from './records';

/** An entry of a shared ledger as it once stood. An entry that was never changed has none. */
export const entryVersionSchema = z.object({
  id: z.uuid(),
  /** 0 where the editor is only inferred, so that a first-hand record of the version wins. */
  updatedAt: momentSchema,
  entryId: z.uuid(),
  /** Its `updatedAt` is when this version was made. */
  entry: entrySchema,
  ...denominationSchema.shape,
  editorName: nameSchema,
  /** When the server heard of the change. Null for the version that the entry started as. */
  receivedAt: momentSchema.nullable(),
});

export type EntryVersion = z.infer<typeof entryVersionSchema>;
