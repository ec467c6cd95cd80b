import { GLUE, is, type Part, PAYMENTS, type Tag, until, VERBS } from './part';

/** A correction replaces the last thing said of its own kind. */
const KINDS: Tag[][] = [['price'], ['count'], ['date'], PAYMENTS, VERBS];

/** "Sorry" corrects anything. A bare "no" corrects only a figure or a day: not so "no sugar". */
function startsCorrection(parts: Part[], index: number): boolean {
  if (is(parts[index], 'correction')) return true;
  const next = parts.slice(index + 1, index + 5).find((part) => !is(part, ...GLUE, 'no'));
  return is(parts[index], 'no') && is(next, 'correction', 'price', 'count', 'date');
}

function corrected(said: Part[], correction: Part[]): Part[] {
  const parts = [...said];
  const first = correction.find((part) => !is(part, ...GLUE));
  const replaced = new Set<number>();
  for (const part of correction) {
    // In "two no three cakes", the first number was cut off before it showed itself a count.
    const resumes = part === first && part.figure && said.at(-1)?.figure;
    const kind =
      KINDS.find((tags) => is(part, ...tags)) ?? (part === first ? ['thing' as const] : []);
    const index = resumes ? said.length - 1 : said.findLastIndex((each) => is(each, ...kind));
    const isRepeated = !part.figure && said.some(({ word }) => word === part.word);
    if (isRepeated) continue;
    if (index >= 0 && is(part, ...kind) && !replaced.has(index))
      parts[index] = { ...part, gap: said[index]?.gap ?? ' ' };
    else parts.push({ ...part, gap: ' ' });
    replaced.add(index);
  }
  return parts;
}

/** "30 no sorry 35" becomes "35". */
export function withCorrections(parts: Part[]): Part[] {
  let said: Part[] = [];
  for (let index = 0; index < parts.length; index++) {
    if (startsCorrection(parts, index)) {
      const correction = until(parts.slice(index + 1), 'joiner', 'correction', 'no');
      said = corrected(said, correction);
      index += correction.length;
    } else {
      said.push(...parts.slice(index, index + 1));
    }
  }
  return said;
}
