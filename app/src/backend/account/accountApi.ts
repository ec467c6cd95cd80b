import type { Day } from '@tillnote/core/days';
import {
  installReplySchema,
  purchaseReplySchema,
  signInReplySchema,
  statusReplySchema,
} from '@tillnote/core/wire/account';
import { NO_REPLY, type Api } from '../client';

export const postInstall = (api: Api) => api.call('POST /v1/installs', installReplySchema);

export const getStatus = (api: Api, token: string, today: Day) =>
  api.call('GET /v1/status', statusReplySchema, { token, query: { today } });

export const postPurchase = (api: Api, token: string, proof: string) =>
  api.call('POST /v1/purchases', purchaseReplySchema, { token, body: { proof } });

export const postCodeRequest = (api: Api, email: string) =>
  api.call('POST /v1/sign-in/code', NO_REPLY, { body: { email } });

export const postSignIn = (api: Api, token: string, body: { email: string; code: string }) =>
  api.call('POST /v1/sign-in', signInReplySchema, { token, body });

export const postSignOut = (api: Api, token: string) =>
  api.call('POST /v1/sign-out', NO_REPLY, { token });

export const deleteAccountData = (api: Api, token: string) =>
  api.call('DELETE /v1/account', NO_REPLY, { token });
