import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { buildAggregates } from '@tillnote/core/aggregates';
import { dayOf, shiftDays, weekOf, type Day } from '@tillnote/core/days';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { AiWorker } from '../ai/readerPool';
import { succeed, type Client } from './client';

/** Takes a recording's bytes as an order: "read", "refuse", "throw", "crash" or "hang". */
export const SCRIPTED_WORKER: AiWorker = {
  file: fileURLToPath(new URL('scriptedWorker.mjs', import.meta.url)),
};

/** Bodies for the four AI routes, from a device on which it is `today`. */
export function aiRequests(today: Day = dayOf(Date.now())) {
  const context: AiContext = {
    today,
    locale: 'en-GB',
    currency: 'GBP',
    minorDigits: 2,
    categories: [
      { name: 'Sales', type: 'income', builtInName: 'Sales' },
      { name: 'Other', type: 'income', builtInName: 'Other' },
      { name: 'Other', type: 'expense', builtInName: 'Other' },
    ],
  };
  const weekStart = weekOf(shiftDays(today, -7)).from;
  const aggregates = buildAggregates(
    [{ date: weekStart, type: 'income', category: 'Sales', amountMinor: 918_273, count: 1 }],
    today,
  );
  const base64 = (file: string | Uint8Array) => Buffer.from(file).toString('base64');

  return {
    voice: (audio: string | Uint8Array) => ({ ...context, audio: base64(audio) }),
    receipt: (image: string | Uint8Array) => ({ ...context, image: base64(image) }),
    ask: (question = 'What was my income last week?') => ({
      ...context,
      question,
      earlierQuestions: [],
      aggregates,
    }),
    summary: (ledgerId: string = randomUUID()) => ({ ...context, ledgerId, weekStart, aggregates }),
  };
}

export const statusOf = (client: Client, today: Day = dayOf(Date.now())) =>
  succeed(client.get(`/v1/status?today=${today}`));
