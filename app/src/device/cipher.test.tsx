import { nodeCipher } from '../../../dev/node/cipher';
import { deviceCipher } from './cipher';

jest.mock('expo-crypto', () => {
  const { nodeCipher: cipher } = require('../../../dev/node/cipher');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => (await cipher[algorithm](bytes)).buffer,
    getRandomValues: require('node:crypto').randomFillSync,
    AESEncryptionKey: { import: cipher.importKey },
    AESSealedData: { fromCombined: (bytes) => ({ bytes, ivSize: 12, tagSize: 16 }) },
    aesEncryptAsync: async (plain, key, { additionalData }) => ({
      combined: () => key.seal(plain, additionalData),
    }),
    // Padded, as Android's output buffer can be.
    aesDecryptAsync: async ({ bytes }, key, { additionalData }) =>
      Uint8Array.of(...(await key.open(bytes, additionalData)), 0, 0),
  };
});

const [MESSAGE, NAME] = [Uint8Array.of(1, 2, 3), Uint8Array.of(9)];

test.each([
  ['by a phone opens elsewhere', deviceCipher, nodeCipher],
  ['elsewhere opens on a phone', nodeCipher, deviceCipher],
])('a part sealed %s, under its own name only', async (_, sealer, opener) => {
  const secret = sealer.randomBytes(32);
  const sealed = await (await sealer.importKey(secret)).seal(MESSAGE, NAME);
  const key = await opener.importKey(secret);

  expect([...(await key.open(sealed, NAME))]).toEqual([...MESSAGE]);
  await expect(key.open(sealed, Uint8Array.of(8))).rejects.toBeDefined();
});

test('a phone gives the same checksum as any other device', async () => {
  expect(await deviceCipher.sha256(MESSAGE)).toEqual(await nodeCipher.sha256(MESSAGE));
});
