export interface Subscription {
  /** The store's name for it, which stays the same when it is renewed. */
  subscriptionId: string;
  /** When it ends or ended, or null if it is void. */
  expiresAt: number | null;
}

/** Asks the app store whether a purchase is real. The server never takes the app's word for it. */
export interface PurchaseVerifier {
  /** Throws a `Refusal` for a proof that is not genuine. */
  verify(proof: string): Promise<Subscription>;
}
