import tokenizer from 'llama-tokenizer-js';
import { SOUND_ALIKES } from './wordKinds';

export const START = 1;
export const END = 2;

/** A token this far behind the likeliest, or this far down the list, is not followed. */
const MARGIN = 11;
const MOST_TOKENS = 40;

const TEXTS = tokenizer.vocabById.map((text, token) =>
  token === END ? ' ' : text.replaceAll('▁', ' '),
);

/** With no digits the model must spell out what it heard: "1250" could be 12.50 or 1,250. */
const SPELLING_TOKENS = Int32Array.from(TEXTS.keys()).filter(
  (token) => token === END || /^ ?[a-z.,'?!-]+$/i.test(textOfToken(token)),
);

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

const ALIKE_TOKENS = new Map(
  SOUND_ALIKES.flatMap(({ written, said, odds }) =>
    [String, capitalised].map((spelt) => [
      TEXTS.indexOf(` ${spelt(written)}`),
      { token: TEXTS.indexOf(` ${spelt(said)}`), odds },
    ]),
  ),
);

export function textOfToken(token: number): string {
  return TEXTS[token] ?? '';
}

/** The tokens that are worth following, each with the log of its probability. */
export function likelyTokens(logits: Float32Array): { token: number; logProb: number }[] {
  let top = -Infinity;
  let likely = [];
  for (const token of SPELLING_TOKENS) {
    const logit = logits[token] ?? -Infinity;
    if (logit > top) top = logit;
    if (logit > top - MARGIN) likely.push({ token, logit });
  }
  likely = likely.filter(({ logit }) => logit > top - MARGIN).sort((a, b) => b.logit - a.logit);
  const total = top + Math.log(likely.reduce((sum, { logit }) => sum + Math.exp(logit - top), 0));

  return likely.slice(0, MOST_TOKENS).flatMap(({ token, logit }) => {
    const written = { token, logProb: logit - total };
    const alike = ALIKE_TOKENS.get(token);
    return alike && alike.token > 0
      ? [written, { token: alike.token, logProb: written.logProb + alike.odds }]
      : [written];
  });
}
