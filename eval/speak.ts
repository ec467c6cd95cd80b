import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

// Has flite speak our sentences, to make cases for `npm run eval -- voice`.

const VOICES = ['awb', 'kal16', 'rms', 'slt'];
const SENTENCES = join(import.meta.dirname, 'cases/sentences-spoken.jsonl');
const FOLDER = join(import.meta.dirname, '../.cache/voice');

const sentenceSchema = z.looseObject({ text: z.string() });

mkdirSync(FOLDER, { recursive: true });
const cases = readFileSync(SENTENCES, 'utf8')
  .trim()
  .split('\n')
  .flatMap((line, index) => {
    const { text, ...labels } = sentenceSchema.parse(JSON.parse(line));
    return VOICES.map((voice) => {
      const file = `${index + 1}-${voice}.wav`;
      execFileSync('flite', ['-voice', voice, '-t', text, '-o', join(FOLDER, file)]);
      return `${JSON.stringify({ file, said: text, condition: voice, ...labels })}\n`;
    });
  });
writeFileSync(join(FOLDER, 'cases.jsonl'), cases.join(''));
console.log(`Now run: npm run eval -- voice ${join(FOLDER, 'cases.jsonl')}`);
