import { randomBytes, subtle } from 'node:crypto';
import type { Cipher } from '../../app/src/device/cipher.types';

const NONCE_BYTES = 12;
const name = 'AES-GCM';

export const nodeCipher: Cipher = {
  randomBytes,
  sha256: async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes)),
  async importKey(bytes) {
    const key = await subtle.importKey('raw', bytes, name, false, ['encrypt', 'decrypt']);
    return {
      async seal(plain, additionalData) {
        const iv = randomBytes(NONCE_BYTES);
        const encrypted = await subtle.encrypt({ name, iv, additionalData }, key, plain);
        return Buffer.concat([iv, new Uint8Array(encrypted)]);
      },
      async open(sealed, additionalData) {
        const [iv, encrypted] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
        return new Uint8Array(await subtle.decrypt({ name, iv, additionalData }, key, encrypted));
      },
    };
  },
};
