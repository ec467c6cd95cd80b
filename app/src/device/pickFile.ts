import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile.types';

/** Null if the user backs out. Any kind is offered, since other apps label files as they like. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  // The picker gives a URL, and the file library does not undo its escapes.
  const copy = decodeURIComponent(asset.uri);
  const { size } = await stat(copy);
  return {
    name: asset.name,
    size,
    async read(start, length) {
      const available = Math.min(length, size - start);
      // To the library, a length of 0 means the whole file.
      return toByteArray(available > 0 ? await read(copy, available, start, 'base64') : '');
    },
    close: () => unlink(copy).catch(() => undefined),
  };
}
