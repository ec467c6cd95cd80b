import { Refusal } from '@tillnote/core/refusal';
import { DAY } from '../server/src/durations';
import type { PurchaseVerifier } from '../server/src/pro/purchaseVerifier';

const PROOF = /^\{\s*"plan":\s*"(pro|expired|free)"\s*\}$/;

/** Stands in for the app stores: it believes the plan that the local billing names. */
export const localPurchaseVerifier = (now = Date.now): PurchaseVerifier => ({
  async verify(proof) {
    const plan = PROOF.exec(proof)?.[1];
    if (!plan) throw new Refusal('That purchase could not be verified.');
    const expiresAt = plan === 'free' ? null : now() + (plan === 'pro' ? 365 * DAY : -DAY);
    return { subscriptionId: 'local', expiresAt };
  },
});
