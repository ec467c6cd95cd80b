import { statusQuerySchema, statusReplySchema } from '@tillnote/core/wire/account';
import type { Api } from '../http/api';
import { ANY_TOKEN, callerOf } from '../http/callers';
import { entitlementOf } from '../pro/entitlements';
import type { Services } from '../services';
import { forgetOldActions, usageOf } from './quota';

export function quotaRoutes(api: Api, { db, now, cleanUps }: Services) {
  cleanUps.push(() => forgetOldActions(db, now()));

  api.get(
    '/v1/status',
    {
      config: { callers: ANY_TOKEN },
      schema: {
        summary: "The plan and this month's AI count; for staff, the owner's",
        querystring: statusQuerySchema,
        response: { 200: statusReplySchema },
      },
    },
    async (request) => {
      const caller = callerOf(request, ANY_TOKEN);
      return {
        entitlement: await entitlementOf(db, caller, now()),
        usage: await usageOf(db, { caller, today: request.query.today }, now()),
      };
    },
  );
}
