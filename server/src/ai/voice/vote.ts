import type { Draft } from '@tillnote/core/wire/ai';
import { MOST_AMOUNT_CHOICES } from '../sentences/amount';
import { type Reading, sumOf } from './readings';

/** The share of the vote that an amount needs to be offered as a choice, or to pass unmarked. */
const OFFERED = 0.05;
const SURE = 0.9;

/**
 * How well the words fit the sound, as a log probability a word. The worse the fit, the longer the
 * lead that an amount needs to be filled in, and the greater its share of the vote to end the
 * listening after the first hearing, the second and so on.
 */
const CLEAR = { fit: -0.8, leastLead: 0.2, settled: [0.98, 0.92, 0.85, 0.8] };
const BLURRED = { fit: -1.2, leastLead: 0.2, settled: [Infinity, 0.97, 0.9, 0.8] };
const MUFFLED = { fit: -4, leastLead: 0.25, settled: [Infinity, Infinity, 0.9, 0.9] };
const GUESSED = { fit: -Infinity, leastLead: Infinity, settled: [Infinity, 0] };

function clarityOf({ transcript: { logProb, words } }: Reading) {
  const fit = logProb / words.split(' ').length;
  return [CLEAR, BLURRED, MUFFLED].find((clarity) => fit > clarity.fit) ?? GUESSED;
}

/** The amounts that readings give their nth draft, by share. Undefined stands for no such draft. */
function tally(readings: Reading[], nth: number) {
  const weightOf = (some: Reading[]) => sumOf(some.map(({ weight }) => weight));
  const amounts = new Set(readings.map(({ drafts }) => drafts[nth]?.amountMinor));
  return [...amounts]
    .map((amount) => {
      const voters = readings.filter(({ drafts }) => drafts[nth]?.amountMinor === amount);
      return { amount, voters, share: weightOf(voters) / weightOf(readings) };
    })
    .sort((a, b) => b.share - a.share);
}

type Tally = ReturnType<typeof tally>;

const winningShare = ([winner]: Tally) => winner?.share ?? 0;
const leadOf = (votes: Tally) => winningShare(votes) - winningShare(votes.slice(1));

function withDoubts(draft: Draft, votes: Tally, leastLead: number): Draft {
  const isFilledIn = leadOf(votes) >= leastLead;
  if (isFilledIn && winningShare(votes) >= SURE) return draft;
  const amountMinor = isFilledIn ? draft.amountMinor : null;
  const offered = votes.flatMap(({ amount, share }) =>
    amount && share >= OFFERED ? [amount] : [],
  );
  const choices = new Set(
    [...offered, ...draft.amountChoices].filter((each) => each !== amountMinor),
  );
  return {
    ...draft,
    amountMinor,
    amountChoices: [...choices].slice(0, MOST_AMOUNT_CHOICES),
    unsure: [...new Set([...draft.unsure, 'amount' as const])],
  };
}

/** Elects the amounts one after another, and takes the best reading that has them all. */
export function vote(hearings: Reading[][]) {
  const tallies: Tally[] = [];
  let voters = hearings.flat();
  while (voters.some(({ drafts }) => drafts.length > tallies.length)) {
    const votes = tally(voters, tallies.length);
    tallies.push(votes);
    voters = votes[0]?.voters ?? [];
  }
  const [best] = voters.toSorted((a, b) => b.weight - a.weight);
  if (!best) return { transcript: '', drafts: [], isSettled: false };

  const { leastLead, settled } = clarityOf(best);
  return {
    transcript: best.transcript.text.trim(),
    drafts: best.drafts.map((draft, nth) => withDoubts(draft, tallies[nth] ?? [], leastLead)),
    isSettled: tallies.every((votes) => winningShare(votes) >= (settled[hearings.length - 1] ?? 0)),
  };
}
