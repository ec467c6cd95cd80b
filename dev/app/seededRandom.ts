const MODULUS = 2 ** 31 - 1;

/** Numbers from 0 up to 1, the same ones for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}
