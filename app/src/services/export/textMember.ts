import { concatBytes } from '@noble/hashes/utils.js';
import type { ZipMember } from '../archive/writeZip';

/** A long file is encoded as it grows: joined strings take many times the memory. */
export const encodeText = (text: string) => new TextEncoder().encode(text);

export const textMember = (name: string, ...pieces: (string | Uint8Array)[]): ZipMember => ({
  name,
  read: () =>
    concatBytes(...pieces.map((piece) => (typeof piece === 'string' ? encodeText(piece) : piece))),
});
