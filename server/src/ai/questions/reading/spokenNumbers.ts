import { CARDINALS, ORDINALS } from '../../sentences/vocabulary/numbers';
import { numberOf, oneOf } from '../periods/rule';

const wordFor = (numbers: Map<string, number>, least: number, most: number) =>
  oneOf([...numbers].flatMap(([word, number]) => (number >= least && number <= most ? word : [])));

const TENS = wordFor(CARDINALS, 20, 90);
const COMPOUND = new RegExp(
  `\\b${TENS} (?:${wordFor(CARDINALS, 1, 9)}|${wordFor(ORDINALS, 1, 9)})\\b`,
  'g',
);

/** Dictation writes numbers out: "the twenty first", "forty five days", "twenty twenty six". */
export const joinSpokenNumbers = (text: string) =>
  text
    .replace(COMPOUND, (_, tens: string, ones?: string, nth?: string) => {
      const number = numberOf(tens) + numberOf(ones ?? nth);
      return nth ? `${number} th` : String(number);
    })
    .replace(/\b(?:twenty|two thousand(?: and)?) (\d\d)\b/g, '20$1');
