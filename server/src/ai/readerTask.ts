import type { AiContext } from '@tillnote/core/wire/ai';
import type { ReceiptResult } from '@tillnote/core/wire/receipt';
import type { VoiceResult } from '@tillnote/core/wire/voice';

// What the server and its AI workers say to each other.

export interface Readings {
  voice: VoiceResult;
  receipt: ReceiptResult;
}

export interface ReaderTask<Kind extends keyof Readings = keyof Readings> {
  kind: Kind;
  file: Uint8Array;
  context: AiContext;
}

export type ReaderOutcome<Kind extends keyof Readings = keyof Readings> =
  { reading: Readings[Kind] } | { refusal: string } | { fault: unknown };
