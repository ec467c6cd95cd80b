import type { ZipMember } from '../archive/writeZip';

export const textMember = (name: string, pieces: readonly string[]): ZipMember => ({
  name,
  read: () => new TextEncoder().encode(pieces.join('')),
});
