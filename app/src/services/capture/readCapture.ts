import { postReceipt, postVoice } from '../../backend/capture/captureApi';
import { ApiError } from '../../backend/client';
import type { Ledger } from '../../storage/schema';
import { aiAction } from '../ai/aiAction';
import type { Runtime } from '../runtime';
import type { Capture, CapturedDraft, ReceiptCapture, VoiceCapture } from './capture';
import { asTheShopFilesIt, readShopMemory } from './shopMemory';

/** Turns a recording or a photo, in base64, into drafts, for one AI action. */
export type CaptureReader<Read extends Capture> = (
  runtime: Runtime,
  ledger: Ledger,
  media: string,
  signal?: AbortSignal,
) => Promise<Read>;

async function withShopHabits(runtime: Runtime, ledger: Ledger, drafts: CapturedDraft[]) {
  const recall = await runtime.database.read((db) => readShopMemory(db, ledger.id));
  return drafts.map((draft) => asTheShopFilesIt(draft, recall));
}

export const readVoice: CaptureReader<VoiceCapture> = async (runtime, ledger, audio, signal) => {
  if (!audio) throw new ApiError('unreadable', 'Nothing was recorded. Please say it again.');
  const { transcript, drafts } = await aiAction(runtime, ledger, (token, context) =>
    postVoice(runtime.api, { token, signal, body: { ...context, audio } }),
  );
  return { source: 'voice', transcript, drafts: await withShopHabits(runtime, ledger, drafts) };
};

export const readReceipt: CaptureReader<ReceiptCapture> = async (
  runtime,
  ledger,
  photo,
  signal,
) => {
  const draft = await aiAction(runtime, ledger, (token, context) =>
    postReceipt(runtime.api, { token, signal, body: { ...context, image: photo } }),
  );
  return { source: 'receipt', photo, drafts: await withShopHabits(runtime, ledger, [draft]) };
};
