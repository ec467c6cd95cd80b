import tokenizer from 'llama-tokenizer-js';
import type { Predict, Step } from './speechModel';
import { SOUND_ALIKES } from './wordKinds';

export interface Transcript {
  text: string;
  /** The same in lower case, with single spaces for its punctuation. */
  words: string;
  /** The log of its probability to the model. */
  logProb: number;
  /** That, with the favour that its words were given. */
  score: number;
}

type Favour = (words: string, isWhole: boolean) => number;
type Path = Transcript & Step;

const START = 1;
const END = 2;
export const TUNE = { WIDTH: 12, MARGIN: 10, REACH: 10, BRANCHES: 40, ALIKE: 1.5 };

const PIECES = tokenizer.vocabById.map((piece, token) =>
  token === END ? ' ' : piece.replaceAll('▁', ' '),
);
/** With no digits the model must spell out what it heard: "1250" could be 12.50 or 1,250. */
const IS_ALLOWED = PIECES.map((piece) => /^ ?[a-z.,'?!-]*$/i.test(piece));

const spokenWordsOf = (text: string) =>
  text
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/[^a-z]+/g, ' ')
    .trimStart();

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);
const ALIKE_TOKENS = new Map(
  Object.entries(SOUND_ALIKES)
    .flatMap((pair) => [pair, pair.map(capitalised)])
    .map(([heard, said]) => [PIECES.indexOf(` ${heard}`), PIECES.indexOf(` ${said}`)]),
);

function likelyTokens(logits: Float32Array) {
  let top = -Infinity;
  for (let token = 0; token < logits.length; token++) top = Math.max(top, logits[token] ?? top);
  const likely = [];
  for (let token = 0; token < logits.length; token++) {
    const logProb = (logits[token] ?? top) - top;
    if (logProb > -TUNE.REACH) likely.push({ token, logProb });
  }
  const total = Math.log(likely.reduce((sum, { logProb }) => sum + Math.exp(logProb), 0));
  return likely
    .filter(({ token }) => IS_ALLOWED[token])
    .sort((a, b) => b.logProb - a.logProb)
    .slice(0, TUNE.BRANCHES)
    .flatMap(({ token, logProb }) => {
      const heard = { token, logProb: logProb - total };
      const alike = ALIKE_TOKENS.get(token);
      return alike
        ? [
            heard,
            {
              token: alike,
              logProb: heard.logProb - TUNE.ALIKE - (/ a$/i.test(PIECES[token] ?? '') ? 3 : 0),
            },
          ]
        : [heard];
    });
}

function branchesOf(path: Path, row: number, logits: Float32Array, favour: Favour): Path[] {
  return likelyTokens(logits).map(({ token, logProb: step }) => {
    const text = path.text + PIECES[token];
    const words = spokenWordsOf(text);
    const logProb = path.logProb + step;
    return { text, words, logProb, score: logProb + favour(words, token === END), row, token };
  });
}

/** Best first. Paths that differ only in capitals and commas pool their odds and take one place. */
function ranked(paths: Path[]): Path[] {
  const byScore = (a: Path, b: Path) => b.score - a.score;
  const pooled = new Map<string, Path>();
  for (const path of paths.toSorted(byScore)) {
    const twin = pooled.get(path.words);
    const gain = twin ? Math.log1p(Math.exp(path.logProb - twin.logProb)) : 0;
    const kept = twin ?? path;
    pooled.set(path.words, { ...kept, logProb: kept.logProb + gain, score: kept.score + gain });
  }
  return [...pooled.values()].sort(byScore);
}

/** The likeliest things that were said, best first. */
export async function beamSearch(
  predict: Predict,
  favour: Favour,
  maxTokens: number,
): Promise<Transcript[]> {
  let ended: Path[] = [];
  let paths: Path[] = [{ text: '', words: '', logProb: 0, score: 0, row: 0, token: START }];

  for (let length = 0; length < maxTokens && paths.length > 0; length++) {
    const logits = await predict(paths);
    const branches = paths.flatMap((path, row) =>
      branchesOf(path, row, logits[row] ?? new Float32Array(), favour),
    );
    ended = ranked([
      ...ended,
      ...branches.filter(({ token, words }) => token === END && words),
    ]).slice(0, 3 * TUNE.WIDTH);
    const open = ranked(branches.filter(({ token }) => token !== END)).slice(0, TUNE.WIDTH);
    const best = Math.max(...[...ended, ...open].map(({ score }) => score));
    paths = open.filter(({ score }) => score > best - TUNE.MARGIN);
  }
  return ended;
}
