import type { AiContext } from '@tillnote/core/wire/ai';
import { wordsOf } from '../categories/phrases';
import { WORD_KINDS } from './wordKinds';

type Kind = keyof typeof WORD_KINDS;

export const FAVOUR = { odd: -3, weight: 1.4 };

const KINDS = Object.keys(WORD_KINDS) as Kind[];
const USUAL_PAIRS = new Set(
  KINDS.flatMap((kind) =>
    WORD_KINDS[kind].follows.split(', ').map((before) => `${before} ${kind}`),
  ),
);

const pluralOf = (word: string) =>
  `${word.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=x|ch|sh|ss|to)$/, 'e')}s`;

function lexiconOf(lists: [Kind, string][]) {
  const whole = new Map<string, Kind>();
  const begun = new Map<string, Set<Kind>>();
  for (const [kind, list] of lists) {
    const isNoun = ['thing', 'day', 'currency', 'change'].includes(kind);
    const words = wordsOf(list).filter(
      (word) => kind !== 'thing' || word.length > 2 || word === 'ad',
    );
    for (const word of isNoun ? [...words, ...words.map(pluralOf)] : words) {
      if (whole.has(word)) continue;
      whole.set(word, kind);
      for (let end = 1; end <= word.length; end++) {
        const start = word.slice(0, end);
        begun.set(start, (begun.get(start) ?? new Set<Kind>()).add(kind));
      }
    }
  }
  return { whole, begun };
}

const LEXICON = lexiconOf(KINDS.map((kind) => [kind, WORD_KINDS[kind].words]));

const favourOf = (before: string, kind: Kind) =>
  WORD_KINDS[kind].favour +
  (USUAL_PAIRS.has(`${before} ${kind}`) || before === 'glue' ? 0 : FAVOUR.odd);

export function shopTalkOf({ categories }: AiContext) {
  const own = lexiconOf([['thing', categories.map(({ name }) => name).join()]]);

  return (text: string, isWhole: boolean): number => {
    const words = text.split(' ');
    const unfinished = words.pop();
    let before = 'start';
    let sum = 0;
    for (const word of words) {
      const kind = LEXICON.whole.get(word) ?? own.whole.get(word) ?? 'other';
      sum += favourOf(before, kind);
      before = kind;
    }
    if (isWhole) sum += favourOf(before, 'end');
    if (unfinished) {
      const kinds: Kind[] = [
        'other',
        ...(LEXICON.begun.get(unfinished) ?? own.begun.get(unfinished) ?? []),
      ];
      sum += Math.max(
        ...kinds.map(
          (kind) =>
            favourOf(before, kind) -
            (kind === 'other' || kind === LEXICON.whole.get(unfinished) ? 0 : 1.5),
        ),
      );
    }
    return sum * FAVOUR.weight;
  };
}
