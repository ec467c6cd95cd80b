/** A to Z and 2 to 9, without the look-alikes O, I, 0 and 1. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const SHARE_CODE_LENGTH = 6;

/** One character a byte. The alphabet has 32 characters, so each is equally likely. */
export function codeFromBytes(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

/** A code as typed or pasted, without its spaces and dashes and in upper case. */
export const tidyCode = (text: string) => text.toUpperCase().replace(/[^A-Z0-9]/g, '');
