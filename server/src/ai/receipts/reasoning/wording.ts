import { fold } from '@tillnote/core/text';
import { distance } from 'fastest-levenshtein';
import { KEY_WORDS } from '../vocabulary/labels';

/** A shorter phrase must stand alone: "tip" is not in "multiple". */
const SAFE_INSIDE_A_WORD = 6;
const LOOK_ALIKE_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'l',
  5: 's',
  '!': 'l',
  ł: 'l',
  ø: 'o',
};

function corrected(word: string): string {
  if (word.length < 4 || KEY_WORDS.includes(word)) return word;
  const isClose = (key: string) =>
    word.length <= key.length && distance(word, key) <= (key.length < 8 ? 1 : 2);
  return KEY_WORDS.find(isClose) ?? word;
}

/** A row's words alone, in lower case, with the usual misreadings undone: "T0TAL:" is "total". */
export function wordingOf(text: string): string {
  return fold(text)
    .replace(/(?<=[a-z])[015!](?=[a-z])|[łø]/g, (mark) => LOOK_ALIKE_LETTERS[mark] ?? mark)
    .replaceAll('total', ' total ')
    .split(/\P{L}+/u)
    .filter(Boolean)
    .map(corrected)
    .join(' ');
}

/** Finds any of the phrases in a wording, wherever the model has put or lost spaces. */
export function anyOf(phrases: string[]): RegExp {
  const patterns = phrases.map((phrase) => {
    const letters = [...phrase.replaceAll(' ', '')];
    const isShort = letters.length < SAFE_INSIDE_A_WORD && /^[a-z]/.test(phrase);
    const start = isShort || /^\w{1,2} /.test(phrase) ? '\\b' : '';
    const end = isShort || / \w{1,2}$/.test(phrase) ? '\\b' : '';
    return start + letters.join(' ?') + end;
  });
  return new RegExp(patterns.join('|'));
}
