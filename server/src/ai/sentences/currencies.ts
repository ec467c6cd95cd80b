import { findCurrency } from '@tillnote/core/money/currency';
import { listOf, Phrases } from '../categories/phrases';
import { type Read, readPhrase, type Sentence } from './sentence';
import { UNITS } from './vocabulary/money';

const phrasesOf = (list: 'words' | 'prefixes') =>
  new Phrases(
    UNITS.flatMap((unit) => [
      ...listOf(unit[list] ?? '').map((word) => [word, unit] as const),
      [unit.code, { ...unit, family: undefined }] as const,
    ]),
  );

const UNIT_PHRASES = { before: phrasesOf('prefixes'), after: phrasesOf('words') };

/** Any other code must stand out in capitals, since some are words too: CUP, PEN, TOP. */
function readCode({ texts }: Sentence, at: number): Read<string> {
  const text = texts[at] ?? '';
  const standsOut = /^[A-Z]{3}$/.test(text) && texts.some((each) => /[a-z]/.test(each));
  return standsOut && findCurrency(text) ? { value: text, end: at + 1 } : null;
}

/** The ISO code of a currency that is named here, before or after a number. */
export function readCurrency(
  sentence: Sentence,
  at: number,
  side: 'before' | 'after',
): Read<string> {
  const { currency } = sentence.context;
  if (sentence.words[at] === currency.toLowerCase()) return { value: currency, end: at + 1 };
  const unit = readPhrase(UNIT_PHRASES[side], sentence, at);
  if (!unit) return readCode(sentence, at);
  const isOurs = unit.value.family?.test(findCurrency(currency)?.name ?? '');
  return { value: isOurs ? currency : unit.value.code, end: unit.end };
}
