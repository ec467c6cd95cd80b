import { purchaseReplySchema, purchaseRequestSchema } from '@tillnote/core/wire/account';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { callerOf } from '../http/callers';
import type { Services } from '../services';
import { entitlementOf } from './entitlements';
import { recordPurchase } from './purchases';

const BUYERS = ['install', 'account'] as const;

export function proRoutes(api: Api, { db, now, purchaseVerifier }: Services) {
  api.post(
    '/v1/purchases',
    {
      config: { callers: BUYERS, perMinute: 60 },
      schema: {
        summary: 'Have a purchase verified',
        body: purchaseRequestSchema,
        response: { 200: purchaseReplySchema },
      },
    },
    async (request) => {
      if (!purchaseVerifier) throw new ApiError('unavailable', 'This server takes no purchases.');
      const buyer = callerOf(request, BUYERS);
      await recordPurchase(db, buyer, await purchaseVerifier.verify(request.body.proof));
      return { entitlement: await entitlementOf(db, buyer, now()) };
    },
  );
}
