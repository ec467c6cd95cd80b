import { TOPICS } from '../categories/pickCategory';
import { MONTHS, WEEKDAYS } from '../sentences/vocabulary/calendar';
import { BANKNOTES, UNITS } from '../sentences/vocabulary/money';
import { CARDINALS, ORDINALS } from '../sentences/vocabulary/numbers';
import { WORDS } from '../sentences/vocabulary/words';

// The model learnt from books and broadcasts, where "for tea" is as likely as "forty". This table
// says how a shop's sentences differ.

export interface WordKind {
  words: string;
  /** How much likelier these words are in a shop's books than elsewhere, as a natural log. */
  favour: number;
  /** The kinds that they usually come after. */
  follows: string;
}

const numbersFrom = (least: number, most: number) =>
  [...CARDINALS].flatMap(([word, value]) => (value >= least && value <= most ? [word] : [])).join();

const listed = (...tags: (keyof typeof WORDS)[]) => tags.map((tag) => WORDS[tag]).join();

const TOPIC_WORDS = Object.values(TOPICS)
  .flatMap((topics) => Object.values(topics).flatMap((topic) => Object.values(topic)))
  .join();

const NUMBER = 'digit, teen, tens, scale';
const SUM = `${NUMBER}, currency, change, banknote`;
const NOUN = 'thing, other, day, ordinal';
const OPENING = `start, ${NOUN}, mainVerb, verb, preposition, and, link, aside`;

/** A word is of the first kind that lists it. */
export const WORD_KINDS = {
  digit: { words: numbersFrom(1, 9), favour: 1, follows: `${OPENING}, tens, scale, point` },
  teen: { words: numbersFrom(10, 19), favour: 1.5, follows: `${OPENING}, scale, currency` },
  tens: {
    words: numbersFrom(20, 90),
    favour: 1.5,
    follows: `${OPENING}, digit, teen, scale, point, currency`,
  },
  scale: {
    words: 'hundred, thousand, grand, lakh, million, dozen, half',
    favour: 1.5,
    follows: `${NUMBER}, a`,
  },
  point: { words: 'point, oh', favour: 0, follows: `${NUMBER}, point` },
  currency: {
    words: `pound, quid, dollar, buck, euro, rupee`,
    favour: 2.5,
    follows: `${NUMBER}, a`,
  },
  change: { words: 'pence, cent', favour: 1.5, follows: 'digit, teen, tens' },
  banknote: { words: [...BANKNOTES.keys()].join(), favour: 3, follows: 'a' },
  a: { words: 'a, an', favour: 0, follows: OPENING },
  article: {
    words: 'the, some, my, our, his, her, this, last, next',
    favour: 0,
    follows: `${OPENING}, currency`,
  },
  and: { words: 'and, then, plus', favour: 0, follows: `${NOUN}, ${SUM}, and` },
  preposition: {
    words: 'for, on, of, to, from, in, at, with, by',
    favour: 0.5,
    follows: `${NOUN}, ${SUM}, mainVerb, verb, link`,
  },
  speaker: { words: WORDS.speaker, favour: 0, follows: 'start, day, and, aside' },
  mainVerb: {
    words: 'sold, bought, paid, spent, took',
    favour: 3,
    follows: `start, ${NOUN}, speaker, and, verb, aside`,
  },
  link: {
    words: 'is, was, were, me, us, up, back',
    favour: -0.5,
    follows: `${NOUN}, mainVerb, verb, speaker`,
  },
  day: {
    words: [
      'today, yesterday, tomorrow, tonight, morning, afternoon, evening, ago, each, cash, card',
      ...[WEEKDAYS, MONTHS].flatMap((names) =>
        Object.values(names).map((list) => list.split(',')[0]),
      ),
    ].join(),
    favour: 1.5,
    follows: `${OPENING}, ${SUM}, article`,
  },
  ordinal: { words: [...ORDINALS.keys()].join(), favour: 1, follows: 'article, day' },
  aside: {
    words: 'no, sorry, actually, just, um, uh, okay',
    favour: 0,
    follows: `${OPENING}, ${SUM}, speaker`,
  },
  verb: {
    words:
      'got, get, made, gave, put, did, pay, received, earned, charged, refunded, ordered, cost, picked',
    favour: 1,
    follows: `start, ${NOUN}, speaker, and, aside`,
  },
  glue: {
    words:
      listed('filler', 'article', 'link', 'preposition', 'joiner') +
      ', he, she, they, not, mean, make',
    favour: -1.5,
    follows: `${OPENING}, ${SUM}, speaker, glue`,
  },
  thing: {
    words: [TOPIC_WORDS, ...Object.values(WORDS), ...UNITS.map(({ words }) => words)].join(),
    favour: 1,
    follows: `${OPENING}, digit, teen, scale, a, article, glue`,
  },
  other: { words: '', favour: -2.5, follows: `${OPENING}, digit, a, article, speaker, glue` },
  end: { words: '', favour: 0, follows: `${NOUN}, ${SUM}, link` },
} satisfies Record<string, WordKind>;

/** What the model writes, and what may have been said. Only the words around them can tell. */
export const SOUND_ALIKES = {
  to: 'two',
  too: 'two',
  two: 'to',
  for: 'four',
  four: 'for',
  won: 'one',
  a: 'eight',
  free: 'three',
  tree: 'three',
};
