import { stemOf } from '../categories/phrases';
import { readCurrency } from './currencies';
import { type Exact, exact, isWhole, isWholeBetween, ONE } from './exact';
import { readAddedFraction, readNumber } from './numbers';
import { type Figure, phraseIs } from './part';
import { type Read, runOn, type Sentence, skip } from './sentence';
import { BANKNOTES, SMALL_CHANGE } from './vocabulary/money';
import { ZEROS } from './vocabulary/numbers';

const isSmallChange = (sentence: Sentence, at: number) =>
  SMALL_CHANGE.includes(runOn(sentence, at)) && !isMeasured(sentence, at);

const changeDigits = ({ context }: Sentence) => Math.max(2, context.minorDigits);

const isMeasured = ({ words }: Sentence, at: number) =>
  phraseIs(words, at, 'measure', 'period', 'size');

function readUnitAfter(sentence: Sentence, at: number): Read<string> {
  const unit = runOn(sentence, at) ? readCurrency(sentence, at, 'after') : null;
  // In "2 £5 cakes" the sign belongs to the next number.
  const leadsNext = unit && sentence.gaps[at] && sentence.gaps[unit.end] === '';
  return leadsNext && unit.end < sentence.words.length ? null : unit;
}

/** The last two digits of a price as it is said: "fifty", "ninety nine" or "oh five". */
function readTwoDigits(sentence: Sentence, at: number): Read<Exact> {
  const word = runOn(sentence, at);
  const start = skip(sentence, at, ...ZEROS);
  const number = word ? readNumber(sentence, start) : null;
  if (!number || isMeasured(sentence, number.end) || /[.,]/.test(word)) return null;
  const [least, most] = start > at || word.startsWith('0') ? [0, 9] : [10, 99];
  return isWholeBetween(number.value, least, most) ? number : null;
}

/** "Forty five", "twelve fifty" or "one twenty nine ninety nine". */
function readBare(sentence: Sentence, at: number): Read<Figure> {
  const first = readNumber(sentence, at);
  if (!first) return null;
  const second = isWhole(first.value) ? readTwoDigits(sentence, first.end) : null;
  if (!second) return { value: { value: first.value }, end: first.end };

  const value = first.value + second.value / 100n;
  if (isSmallChange(sentence, second.end)) return { value: { value }, end: second.end + 1 };
  if (first.value >= exact(100)) return { value: { value }, end: second.end };

  const asHundreds = first.value * 100n + second.value;
  const third = readTwoDigits(sentence, second.end);
  return third
    ? { value: { value: asHundreds + third.value / 100n }, end: third.end }
    : { value: { value, asHundreds }, end: second.end };
}

/** What follows the pounds or dollars: "eighty", "and 15 cents" or "and a half". */
function readChange(sentence: Sentence, at: number): Read<Exact> {
  const fraction = readAddedFraction(sentence, at);
  // In "9 pounds and a half loaf" the half is of something else.
  if (fraction && ['', 'for', 'on'].includes(runOn(sentence, fraction.end))) return fraction;

  const start = skip(sentence, at, 'and', ...ZEROS);
  const digits = changeDigits(sentence);
  const said = readBare(sentence, start);
  const number =
    digits > 2 && said?.value.asHundreds
      ? { value: said.value.asHundreds, end: said.end }
      : readNumber(sentence, start);
  if (!number || !isWholeBetween(number.value, 1, 10 ** digits - 1)) return null;

  const value = number.value / 10n ** BigInt(digits);
  if (isSmallChange(sentence, number.end)) return { value, end: number.end + 1 };
  const isLast = number.end === sentence.words.length;
  const runsOn = !['', 'and'].includes(runOn(sentence, at)) && number.value >= exact(10);
  const isAnother = isMeasured(sentence, number.end) || readUnitAfter(sentence, number.end);
  return isLast || (runsOn && !isAnother) ? { value, end: number.end } : null;
}

/** The one in "a tenner", "a pound fifty" and "a dozen". */
function readArticle(sentence: Sentence, at: number): Read<Figure> {
  const end = skip(sentence, at, 'a');
  const word = sentence.words[end] ?? '';
  const isUnit = end > at && /^[a-z]{4}/.test(word) && readUnitAfter(sentence, end);
  return isUnit || BANKNOTES.has(word) || word === 'dozen' ? { value: { value: ONE }, end } : null;
}

/** A number, with the currency and small change that are said with it. */
export function readFigure(sentence: Sentence, at: number): Read<Figure> {
  const prefix = readCurrency(sentence, at, 'before');
  const bare = readBare(sentence, prefix?.end ?? at) ?? readArticle(sentence, at);
  if (!bare) return null;
  const { value, asHundreds } = bare.value;
  const ours = sentence.context.currency;

  const banknote = BANKNOTES.get(stemOf(sentence.words[bare.end] ?? ''));
  if (banknote) return { value: { value: value * banknote, currency: ours }, end: bare.end + 1 };
  if (isSmallChange(sentence, bare.end)) {
    const isChange = !prefix && isWhole(value);
    const divisor = isChange ? 10n ** BigInt(changeDigits(sentence)) : 1n;
    return { value: { value: value / divisor, currency: ours }, end: bare.end + 1 };
  }

  const unit = readUnitAfter(sentence, bare.end);
  const currency = unit?.value ?? prefix?.value;
  const whole = asHundreds ?? value;
  const change = unit && isWhole(whole) ? readChange(sentence, unit.end) : null;
  if (change) return { value: { value: whole + change.value, currency }, end: change.end };
  const end = unit?.end ?? bare.end;
  return end > at ? { value: { value, asHundreds, currency }, end } : null;
}
