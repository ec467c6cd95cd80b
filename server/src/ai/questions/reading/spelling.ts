import { STARTER_CATEGORIES } from '@tillnote/core/categories';
import { stemOf } from '../../categories/phrases';
import { rankCategories } from '../../categories/pickCategory';

const SHORTEST_MENDED = 4;
const LONG_WORD = 6;

const withOneDropped = (word: string) =>
  Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

const withTwoSwapped = (word: string) =>
  Array.from(
    word,
    (letter, at) => word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2),
  );

const consonantsOf = (word: string) => word.replace(/[aeiou]/g, '');

/** A short word gets little leeway, since one letter turns "take" into "tape". */
function isSlipOf(typed: string, known: string): boolean {
  if (typed[0] !== known[0] || Math.abs(typed.length - known.length) > 1) return false;
  if (withTwoSwapped(typed).includes(known) || typed.replace(/(.)\1/, '$1') === known) return true;
  const shortened = withOneDropped(known);
  if (shortened.includes(typed)) {
    return known.length >= LONG_WORD || consonantsOf(typed) === consonantsOf(known);
  }
  return (
    typed.length >= LONG_WORD &&
    withOneDropped(typed).some((each) => each === known || shortened.includes(each))
  );
}

/** The known word that a misspelt one was meant to be. The name of a real thing is left alone. */
export function mendSpelling(word: string, known: readonly string[]): string {
  if (word.length < SHORTEST_MENDED || !/^[a-z]+$/.test(word)) return word;
  const stem = stemOf(word);
  const near = known.filter((each) => each[0] === word[0]);
  if (near.some((each) => stemOf(each) === stem)) return word;
  if (rankCategories(word, STARTER_CATEGORIES).length > 0) return word;
  return near.find((each) => isSlipOf(word, each) || isSlipOf(stem, stemOf(each))) ?? word;
}
