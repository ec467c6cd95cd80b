/** AES-256-GCM. A sealed message is a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
interface CipherKey {
  seal(plain: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless this key sealed exactly these bytes with this additional data. */
  open(sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** The platform's own cryptography, which is far quicker on a phone than any in JavaScript. */
export interface Cipher {
  randomBytes(count: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  importKey(bytes: Uint8Array): Promise<CipherKey>;
}
