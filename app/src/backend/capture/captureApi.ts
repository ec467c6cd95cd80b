import { receiptReplySchema, type receiptRequestSchema } from '@tillnote/core/wire/receipt';
import { voiceReplySchema, type voiceRequestSchema } from '@tillnote/core/wire/voice';
import type { z } from 'zod';
import type { Api } from '../client';

interface Upload<Schema> {
  token: string;
  body: z.infer<Schema>;
  signal?: AbortSignal;
}

// A busy server reads clips and photos in turn.
const timeoutMs = 90_000;

export const postVoice = (api: Api, upload: Upload<typeof voiceRequestSchema>) =>
  api.call('POST /v1/ai/voice', voiceReplySchema, { ...upload, timeoutMs });

export const postReceipt = (api: Api, upload: Upload<typeof receiptRequestSchema>) =>
  api.call('POST /v1/ai/receipt', receiptReplySchema, { ...upload, timeoutMs });
