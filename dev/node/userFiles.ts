import { appendFile, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { StartOutgoingFile } from '../../app/src/device/outgoingFile.types';
import type { PickedFile } from '../../app/src/device/pickFile.types';

/** Whatever the app sends out lands in this file. */
export const outgoingFileAt =
  (file: string): StartOutgoingFile =>
  async () => {
    await writeFile(file, '');
    return {
      append: (bytes) => appendFile(file, bytes),
      handOver: async () => true,
      discard: () => rm(file),
    };
  };

export async function pickedFileAt(file: string): Promise<PickedFile> {
  const handle = await open(file);
  return {
    name: path.basename(file),
    size: (await handle.stat()).size,
    async read(start, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, start);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}
