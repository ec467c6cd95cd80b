import {
  askReplySchema,
  summaryReplySchema,
  type AskRequest,
  type SummaryRequest,
} from '@tillnote/core/wire/ask';
import type { Api } from '../client';

export const postQuestion = (api: Api, token: string, body: AskRequest) =>
  api.call('POST /v1/ai/ask', askReplySchema, { token, body });

export const postWeek = (api: Api, token: string, body: SummaryRequest) =>
  api.call('POST /v1/ai/summary', summaryReplySchema, { token, body });
