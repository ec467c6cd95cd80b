import { z } from 'zod';
import { MAX_AUDIO_BYTES } from '../limits';
import { aiUsageSchema } from './account';
import { aiContextSchema, base64Length, draftSchema } from './ai';

export const voiceRequestSchema = aiContextSchema.extend({
  audio: z
    .string()
    .max(base64Length(MAX_AUDIO_BYTES), 'That recording is too large.')
    .describe('The recording in base64: m4a, WebM, Ogg or WAV'),
});

const voiceResultSchema = z.object({
  ...draftSchema.pick({ type: true, category: true, date: true, note: true }).shape,
  amount: z.string().nullable().describe('The first draft\'s amount as a decimal, such as "45.00"'),
  transcript: z.string(),
  drafts: z.array(draftSchema).min(1),
});

export const voiceReplySchema = voiceResultSchema.extend({ usage: aiUsageSchema });

export type VoiceResult = z.infer<typeof voiceResultSchema>;
