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

/** The share of the vote that an amount needs, to be each of these. */
export const SHARES = { offered: 0.05, filledIn: 0.5, sure: 0.9 };

/** Log odds for a transcript, by how well it reads as entries. */
export const SENSE = {
  amount: 2.5,
  furtherEntry: -1,
  doubt: -0.8,
  foreignCurrency: -3,
  wordInNote: -0.6,
  numberInNote: -1.7,
};

function senseOf(draft: Draft, index: number): number {
  const note = wordsOf(draft.note);
  return (
    (index > 0 ? SENSE.furtherEntry : draft.amountMinor === null ? 0 : SENSE.amount) +
    (draft.foreignCurrency ? SENSE.foreignCurrency : 0) +
    SENSE.doubt * draft.unsure.filter((field) => field !== 'amount').length +
    SENSE.wordInNote * note.length +
    SENSE.numberInNote * note.filter((word) => CARDINALS.has(word)).length
  );
}

const sumOf = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);

/** Reads each transcript of one hearing. The model's commas are guesses, so they are left out. */
export function readingsOf(transcripts: Transcript[], context: AiContext): Reading[] {
  const scored = transcripts.map((transcript) => {
    const drafts = readSentence(transcript.words, context);
    return { transcript, drafts, score: transcript.score + sumOf(drafts.map(senseOf)) };
  });
  const best = Math.max(...scored.map(({ score }) => score));
  const total = sumOf(scored.map(({ score }) => Math.exp(score - best)));
  return scored.map(({ score, ...reading }) => ({
    ...reading,
    weight: Math.exp(score - best) / total,
  }));
}

/** The amounts that readings give their nth draft, by share. Undefined stands for no such draft. */
function tally(readings: Reading[], nth: number) {
  const total = sumOf(readings.map(({ weight }) => weight));
  const amounts = new Set(readings.map(({ drafts }) => drafts[nth]?.amountMinor));
  return [...amounts]
    .map((amount) => {
      const voters = readings.filter(({ drafts }) => drafts[nth]?.amountMinor === amount);
      return { amount, voters, share: sumOf(voters.map(({ weight }) => weight)) / total };
    })
    .sort((a, b) => b.share - a.share);
}

type Tally = ReturnType<typeof tally>;

function withDoubts(draft: Draft, votes: Tally = []): Draft {
  const share = votes[0]?.share ?? 0;
  if (share >= SHARES.sure) return draft;
  const amountMinor = share >= SHARES.filledIn ? draft.amountMinor : null;
  const offered = votes.flatMap(({ amount, share }) =>
    amount && share >= SHARES.offered ? [amount] : [],
  );
  const choices = new Set(
    [...offered, ...draft.amountChoices].filter((each) => each !== amountMinor),
  );
  const unsure = new Set([...draft.unsure, 'amount' as const]);
  return { ...draft, amountMinor, amountChoices: [...choices].slice(0, 3), unsure: [...unsure] };
}

/** Elects the amounts one after another, and takes the best reading that has them all. */
export function vote(readings: Reading[]) {
  const tallies: Tally[] = [];
  let voters = readings;
  while (voters.some(({ drafts }) => drafts.length > tallies.length)) {
    const votes = tally(voters, tallies.length);
    tallies.push(votes);
    voters = votes[0]?.voters ?? [];
  }
  const [best] = voters.toSorted((a, b) => b.weight - a.weight);
  return {
    transcript: best?.transcript.text.trim() ?? '',
    drafts: best?.drafts.map((draft, nth) => withDoubts(draft, tallies[nth])) ?? [],
    isSure: !!best && tallies.every(([winner]) => winner && winner.share >= SHARES.sure),
    share: tallies[0]?.[0]?.share,
    best,
  };
}
