import { toDecimalText } from '@tillnote/core/money/format';
import { Refusal } from '@tillnote/core/refusal';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { VoiceResult } from '@tillnote/core/wire/voice';
import { readSentence } from '../sentences/readSentence';
import { loadAudioDecoder, SAMPLE_RATE } from './audioDecoder';
import { beamSearch } from './beamSearch';
import { shopTalkOf } from './shopTalk';
import { loadSpeechDetector } from './speechDetector';
import { loadSpeechModel } from './speechModel';

const NO_SPEECH = 'No speech was heard. Hold the phone closer and try again.';

/** Loads the models and gives a function from a recording to its drafts. */
export async function loadVoiceReader(modelsDir?: string) {
  const decode = await loadAudioDecoder();
  const findSpeech = await loadSpeechDetector(modelsDir);
  const listen = await loadSpeechModel(modelsDir);

  return async (audio: Uint8Array, context: AiContext): Promise<VoiceResult> => {
    const speech = await findSpeech(await decode(audio));
    if (!speech) throw new Refusal(NO_SPEECH);
    const maxTokens = 8 + (7 * speech.length) / SAMPLE_RATE;
    const [best] = await beamSearch(await listen(speech), shopTalkOf(context), maxTokens);
    const drafts = best ? readSentence(best.words, context) : [];
    if (!best || !drafts[0]) throw new Refusal(NO_SPEECH);
    const { type, amountMinor, category, date, note } = drafts[0];
    const amount = amountMinor === null ? null : toDecimalText(amountMinor, context.minorDigits);
    return { type, amount, category, date, note, transcript: best.text.trim(), drafts };
  };
}
