import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Cipher } from './cipher.types';

export const deviceCipher: Cipher = {
  // Not getRandomBytes, which falls back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  async importKey(bytes) {
    const key = await AESEncryptionKey.import(bytes);
    return {
      seal: async (plain, additionalData) =>
        (await aesEncryptAsync(plain, key, { additionalData })).combined(),
      async open(sealed, additionalData) {
        const parts = AESSealedData.fromCombined(sealed);
        const plain = await aesDecryptAsync(parts, key, { additionalData });
        // Android returns its whole output buffer, which may be longer than the message.
        return plain.subarray(0, sealed.length - parts.ivSize - parts.tagSize);
      },
    };
  },
};
