import type { AiContext, Draft } from '@tillnote/core/wire/ai';
import { wordsOf } from '../categories/phrases';
import { readSentence } from '../sentences/readSentence';
import { CARDINALS } from '../sentences/vocabulary/numbers';
import type { Transcript } from './beamSearch';

/** One thing that may have been said. The weights of one hearing's readings add up to 1. */
export interface Reading {
  transcript: Transcript;
  drafts: Draft[];
  weight: number;
}

/** What each of these adds to a transcript's log odds. A misheard one reads badly as entries. */
const SENSE = {
  amount: 2.5,
  roundAmount: 0.7,
  furtherEntry: -1.5,
  doubt: -0.8,
  foreignCurrency: -3,
  wordInNote: -0.6,
  strayNumber: -1.7,
};

export const sumOf = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

/** 250 is commoner than 215, and 6.50 than 6.15. */
const isRound = ({ amountMinor }: Draft) => /^\d\d?0*$|50$/.test(String(amountMinor));

function senseOf(drafts: Draft[]): number {
  const noteWords = drafts.flatMap(({ note }) => wordsOf(note));
  // The number in "four scarves" has a use.
  const strays = noteWords.filter(
    (word, index) => CARDINALS.has(word) && !noteWords[index + 1]?.endsWith('s'),
  );
  const doubts = drafts.flatMap(({ unsure }) => unsure).filter((field) => field !== 'amount');
  return sumOf([
    drafts[0]?.amountMinor ? SENSE.amount : 0,
    SENSE.roundAmount * drafts.filter(isRound).length,
    SENSE.furtherEntry * (drafts.length - 1),
    SENSE.doubt * doubts.length,
    SENSE.foreignCurrency * drafts.filter(({ foreignCurrency }) => foreignCurrency).length,
    SENSE.wordInNote * noteWords.length,
    SENSE.strayNumber * strays.length,
  ]);
}

/** Reads each transcript of one hearing. The model's commas are guesses, so they are left out. */
export function readingsOf(transcripts: Transcript[], context: AiContext): Reading[] {
  const scored = transcripts.map((transcript) => {
    const drafts = readSentence(transcript.words, context);
    return { transcript, drafts, score: transcript.score + senseOf(drafts) };
  });
  const best = Math.max(...scored.map(({ score }) => score));
  const total = sumOf(scored.map(({ score }) => Math.exp(score - best)));
  return scored.map(({ score, ...reading }) => ({
    ...reading,
    weight: Math.exp(score - best) / total,
  }));
}
