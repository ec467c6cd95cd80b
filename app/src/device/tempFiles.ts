import { readFile, unlink } from '@dr.pogodin/react-native-fs';

const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const readAsBase64 = (uri: string): Promise<string> => readFile(pathOf(uri), 'base64');

/** What cannot be removed now stays in the cache, which the system clears. */
export function discardFile(uri: string): void {
  unlink(pathOf(uri)).catch(() => undefined);
}
