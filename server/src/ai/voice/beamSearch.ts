import tokenizer from 'llama-tokenizer-js';
import type { Predict, Step } from './speechModel';

export interface Transcript {
  text: string;
  /** The log of its probability to the model. */
  logProb: number;
}

export interface SearchOptions {
  width: number;
  maxTokens: number;
  /** How much to favour a text, whole or begun, on the scale of `logProb`. Never above zero. */
  bias(text: string, isWhole: boolean): number;
  allowed: number[];
  renorm?: boolean;
}

type Path = Transcript & Step & { score: number };

const START = 1;
const END = 2;
/** A path this far behind the best is given up. */
const MARGIN = 7;

export const PIECES = tokenizer.vocabById.map((piece, token) =>
  token === END ? '' : piece.replaceAll('▁', ' '),
);

function likelyTokens(logits: Float32Array, options: SearchOptions) {
  let top = -Infinity;
  for (const token of options.allowed) top = Math.max(top, logits[token] ?? 0);
  let sum = 0;
  for (let token = 0; token < logits.length; token++) {
    const gap = (logits[token] ?? 0) - top;
    if (gap > -12) sum += Math.exp(gap);
  }
  const likely = options.allowed.filter((token) => (logits[token] ?? 0) > top - MARGIN);
  if (options.renorm) sum = likely.reduce((s, t) => s + Math.exp((logits[t] ?? 0) - top), 0);
  return likely
    .map((token) => ({ token, logProb: (logits[token] ?? 0) - top - Math.log(sum) }))
    .sort((a, b) => b.logProb - a.logProb)
    .slice(0, 24);
}

export async function beamSearch(predict: Predict, options: SearchOptions): Promise<Transcript[]> {
  const ended: Path[] = [];
  let paths: Path[] = [{ text: '', logProb: 0, score: 0, row: 0, token: START }];

  for (let length = 0; length < options.maxTokens && paths.length > 0; length++) {
    const logits = await predict(paths);
    const next = paths.flatMap((path, row) =>
      likelyTokens(logits[row] ?? new Float32Array(), options).map(({ token, logProb: step }) => {
        const text = path.text + PIECES[token];
        const logProb = path.logProb + step;
        return { text, logProb, score: logProb + options.bias(text, token === END), row, token };
      }),
    );
    ended.push(...next.filter(({ token, text }) => token === END && text));
    const seen = new Map<string, Path>();
    for (const path of next
      .filter(({ token }) => token !== END)
      .sort((a, b) => b.score - a.score)) {
      const key = path.text
        .toLowerCase()
        .replace(/(?<=\D)[.,!?-]+(?=.)|[.,!?]+(?= )/g, ' ')
        .replace(/ +/g, ' ')
        .replace(/[.,!?]$/, (m) => (/\d.$/.test(path.text) ? m : '.'));
      const twin = seen.get(key);
      if (!twin) seen.set(key, path);
      else {
        const gain = Math.log1p(Math.exp(path.logProb - twin.logProb));
        twin.logProb += gain;
        twin.score += gain;
      }
    }
    const best = Math.max(...[...ended, ...seen.values()].map(({ score }) => score));
    paths = [...seen.values()]
      .filter(({ score }) => score > best - MARGIN)
      .sort((a, b) => b.score - a.score)
      .slice(0, options.width);
  }
  return ended
    .sort((a, b) => b.score - a.score)
    .slice(0, 24)
    .map(({ text, logProb }) => ({ text: text.trim(), logProb }));
}
