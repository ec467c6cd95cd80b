import { endOfThing } from '../categories/pickCategory';
import type { Outlook } from './calendar';
import { outlookOf, readDate } from './dates';
import { readFigure } from './figures';
import { type Part, type Tag, WORD_PHRASES } from './part';
import type { Sentence } from './sentence';

type Found = Pick<Part, 'tags' | 'figure' | 'date'> & { end: number };

/** These shape a sentence, and also say what it is about. */
const NOUNS: Tag[] = ['sum', 'numbered', 'customer', 'payee', 'refund', 'income', 'container'];

function readWords({ words }: Sentence, at: number): Found {
  const grammar = WORD_PHRASES.at(words, at);
  const thingEnd = endOfThing(words, at) ?? 0;
  // "A card" and "cards" are what was sold, not how it was paid for.
  const isGoods = words[at] === 'cards' || (words[at] === 'card' && words[at - 1] === 'a');
  if (!grammar || thingEnd > grammar.end || (isGoods && grammar.end === at + 1)) {
    return thingEnd
      ? { tags: ['thing', 'known'], end: thingEnd }
      : { tags: ['thing'], end: at + 1 };
  }
  const tags: Tag[] = [...grammar.values];
  if (tags.some((tag) => NOUNS.includes(tag))) tags.push('thing');
  if (tags.includes('thing') && thingEnd === grammar.end) tags.push('known');
  return { tags, end: grammar.end };
}

function readPart(sentence: Sentence, at: number, outlook: Outlook, before?: Part): Found {
  const words = readWords(sentence, at);
  const date = readDate(sentence, at, outlook);
  if (date && date.end >= words.end) return { tags: ['date'], date: date.value, end: date.end };
  // After a price, "a pound" and "a dozen" are what it is the price of.
  const isRate = before?.figure && sentence.words[at] === 'a' && sentence.gaps[at] === ' ';
  const figure = isRate ? null : readFigure(sentence, at);
  return figure && figure.end >= words.end
    ? { tags: [], figure: figure.value, end: figure.end }
    : words;
}

/** Groups a sentence's tokens into dates, figures and phrases. */
export function partsOf(sentence: Sentence): Part[] {
  const { texts, words, gaps } = sentence;
  const outlook = outlookOf(sentence);
  const parts: Part[] = [];
  for (let at = 0; at < words.length;) {
    const { end, ...found } = readPart(sentence, at, outlook, parts.at(-1));
    const gap = gaps[at] ?? '';
    const written = texts.slice(at, end).map((text, index) => gaps[at + index] + text);
    const text = written.join('').slice(gap.length);
    parts.push({ ...found, text, gap, word: words.slice(at, end).join(' ') });
    at = end;
  }
  return parts;
}
