/** Asks the app store whether a purchase is real. The server never takes the app's word for it. */
export interface PurchaseVerifier {
  /**
   * When the subscription in the proof ends or ended, or null if it shows none.
   * Throws a `Refusal` for a proof that is not genuine.
   */
  verify(proof: string): Promise<{ expiresAt: number } | null>;
}
