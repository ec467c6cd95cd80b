import { type Day, daySchema, shiftDays, shiftMonths } from '@tillnote/core/days';
import { Phrases } from '../categories/phrases';
import {
  dayFrom,
  nearestDayOfMonth,
  nearestDayOfYear,
  nearestWeekday,
  type Outlook,
  weekdayIn,
  writesMonthFirst,
} from './calendar';
import { isWholeBetween, ONE } from './exact';
import { readFigure } from './figures';
import { readNumber } from './numbers';
import { type SaidDate, WORD_PHRASES } from './part';
import { type Read, readPhrase, runOn, type Sentence, skip } from './sentence';
import * as CALENDAR from './vocabulary/calendar';
import { CARDINALS, ORDINALS } from './vocabulary/numbers';

type DateReader = (sentence: Sentence, at: number, outlook: Outlook) => Read<SaidDate>;

const NEAR_DAYS = Phrases.from(CALENDAR.NEAR_DAYS);
const WEEKDAYS = Phrases.from(CALENDAR.WEEKDAYS);
const MONTHS = Phrases.from(CALENDAR.MONTHS);
const HOLIDAYS = Phrases.from(CALENDAR.HOLIDAYS);
const SPANS = Phrases.from(CALENDAR.SPANS);
const POINTERS = Phrases.from(CALENDAR.POINTERS);
const LOOKING = Phrases.from(CALENDAR.LOOKING);
const STEPS = { last: -1, this: 0, next: 1 };

function shift(day: Day, count: number, span: keyof typeof CALENDAR.SPANS): Day {
  if (span === 'month') return shiftMonths(day, count);
  return shiftDays(day, count * { day: 1, week: 7, fortnight: 14 }[span]);
}

/** "Yesterday" or "Christmas Eve". */
const readNamedDay: DateReader = (sentence, at, outlook) => {
  const near = readPhrase(NEAR_DAYS, sentence, at);
  if (near) return { value: { day: shiftDays(outlook.today, Number(near.value)) }, end: near.end };
  const holiday = readPhrase(HOLIDAYS, sentence, at);
  const [month = 0, day = 0] = holiday?.value.split('-').map(Number) ?? [];
  return holiday && { value: { day: nearestDayOfYear(month, day, outlook) }, end: holiday.end };
};

/** "Three days ago", or "in a week" in a sentence that looks ahead. */
const readDistance: DateReader = (sentence, at, { today, looksAhead }) => {
  const start = looksAhead ? skip(sentence, at, 'in') : at;
  const count = readNumber(sentence, start) ?? { value: ONE, end: skip(sentence, start, 'a') };
  const span = readPhrase(SPANS, sentence, count.end);
  if (!span || !isWholeBetween(count.value, 1, 366)) return null;
  const end = skip(sentence, span.end, 'ago', 'back');
  if (end === span.end && start === at) return null;
  const steps = Number(count.value / ONE) * (end > span.end ? -1 : 1);
  return { value: { day: shift(today, steps, span.value) }, end };
};

/** "Last week" or "next month". "Last month's rent" says what was paid, not when. */
const readOtherSpan: DateReader = (sentence, at, { today }) => {
  const pointer = readPhrase(POINTERS, sentence, at);
  const span = pointer && sentence.words[pointer.end];
  if (!pointer || (span !== 'week' && span !== 'month')) return null;
  if (['for', 'of'].includes(sentence.words[at - 1] ?? '')) return null;
  const steps = STEPS[pointer.value];
  return { value: { day: shift(today, steps, span), isVague: steps !== 0 }, end: pointer.end + 1 };
};

/** "Monday", "last Friday", "Tuesday last week" or "Monday the 4th". */
const readWeekday: DateReader = (sentence, at, outlook) => {
  const weekBefore = readOtherSpan(sentence, at, outlook);
  const pointer = weekBefore ? null : readPhrase(POINTERS, sentence, at);
  const start = weekBefore ? skip(sentence, weekBefore.end, 'on') : (pointer?.end ?? at);
  const weekday = readPhrase(WEEKDAYS, sentence, start);
  const isPlainWord = CALENDAR.ALSO_PLAIN_WORDS.includes(sentence.words[at] ?? '');
  if (!weekday || (isPlainWord && sentence.words[at - 1] !== 'on')) return null;

  const dayOfMonth = readDayAndMonth(sentence, weekday.end, outlook);
  if (dayOfMonth) return dayOfMonth;
  const week = weekBefore ?? readOtherSpan(sentence, weekday.end, outlook);
  if (week?.value.day) {
    const day = weekdayIn(week.value.day, Number(weekday.value));
    return { value: { day }, end: Math.max(week.end, weekday.end) };
  }
  const step = STEPS[pointer?.value ?? 'this'];
  const from = step ? { today: shiftDays(outlook.today, step), looksAhead: step > 0 } : outlook;
  return { value: { day: nearestWeekday(Number(weekday.value), from) }, end: weekday.end };
};

/** "3rd" or "twenty first". */
function readOrdinal(sentence: Sentence, at: number): Read<number> {
  const word = sentence.words[at] ?? '';
  const alone = /^\d\d?(st|nd|rd|th)$/.test(word) ? parseInt(word) : ORDINALS.get(word);
  if (alone) return { value: alone, end: at + 1 };
  const [tens = 0, units = 10] = [CARDINALS.get(word), ORDINALS.get(runOn(sentence, at + 1))];
  return [20, 30].includes(tens) && units < 10 ? { value: tens + units, end: at + 2 } : null;
}

function readWholeNumber(sentence: Sentence, at: number, least: number, most: number) {
  const number = readFigure(sentence, at)?.value.currency ? null : readNumber(sentence, at);
  const word = sentence.words[at] ?? '';
  // Digits stand alone here: in "Jan 3 450" they are not 3,450.
  if (/^\d+$/.test(word) && /^\d/.test(sentence.words[at + 1] ?? '')) {
    return Number(word) >= least && Number(word) <= most
      ? { value: Number(word), end: at + 1 }
      : null;
  }
  if (!number || !isWholeBetween(number.value, least, most)) return null;
  return { value: Number(number.value / ONE), end: number.end };
}

/** A year is one only near this one, and where the sentence has another number for its amount. */
function withYear(sentence: Sentence, month: number, day: number, at: number, outlook: Outlook) {
  const thisYear = Number(outlook.today.slice(0, 4));
  const spoken = readFigure(sentence, at);
  const year =
    spoken?.value.asHundreds && isWholeBetween(spoken.value.asHundreds, thisYear - 2, thisYear + 1)
      ? { value: Number(spoken.value.asHundreds / ONE), end: spoken.end }
      : readWholeNumber(sentence, at, thisYear - 10, thisYear + 1);
  return year
    ? { value: { day: dayFrom(year.value, month, day) }, end: year.end }
    : { value: { day: nearestDayOfYear(month, day, outlook) }, end: at };
}

/** "The third of January", "3 Jan" or "the 3rd". */
const readDayAndMonth: DateReader = (sentence, at, outlook) => {
  const start = skip(sentence, at, 'the');
  const ordinal = readOrdinal(sentence, start);
  const day = ordinal ?? readWholeNumber(sentence, start, 1, 31);
  if (!day) return null;
  const next = runOn(sentence, day.end);
  const month = next ? readPhrase(MONTHS, sentence, skip(sentence, day.end, 'of')) : null;
  // In "milk 12 January 3rd" the month has a day of its own.
  if (month && (ordinal || !readOrdinal(sentence, skip(sentence, month.end, 'the')))) {
    return withYear(sentence, Number(month.value), day.value, month.end, outlook);
  }
  // "The first customer" is no date.
  const isIntroduced = start > at || sentence.words[at - 1] === 'on';
  const tags = WORD_PHRASES.at(sentence.words, day.end)?.values ?? [];
  const isGlue = tags.some((tag) => ['preposition', 'joiner', 'link', 'speaker'].includes(tag));
  const standsAlone =
    !next || isGlue || readFigure(sentence, day.end) || sentence.words[at - 1] === 'on';
  if (!ordinal || !isIntroduced || !standsAlone) return null;
  return { value: { day: nearestDayOfMonth(day.value, outlook) }, end: day.end };
};

/** "January 3rd" or "Jan 3". In "charges for December 12", 12 is the amount. */
const readMonthAndDay: DateReader = (sentence, at, outlook) => {
  const month = readPhrase(MONTHS, sentence, at);
  if (!month) return null;
  const day =
    readOrdinal(sentence, skip(sentence, month.end, 'the')) ??
    (sentence.words[at - 1] === 'for' ? null : readWholeNumber(sentence, month.end, 1, 31));
  return day && withYear(sentence, Number(month.value), day.value, day.end, outlook);
};

/** "4/1", "04.01.2027" or "2027-01-04". */
const readDigitDate: DateReader = ({ words, context }, at, outlook) => {
  const word = words[at] ?? '';
  const [first = 0, second = 0, third] = word.split(/\D/).map(Number);
  if (/^\d{4}([/-])\d\d?\1\d\d?$/.test(word)) {
    return { value: { day: dayFrom(first, second, third ?? 0) }, end: at + 1 };
  }
  const isFraction = WORD_PHRASES.at(words, at + 1)?.values.includes('measure');
  if (isFraction || !/^\d\d?(\/\d\d?|([/.-])\d\d?\2(\d\d){1,2})$/.test(word)) return null;
  const isMonthFirst = second > 12 || (first <= 12 && writesMonthFirst(context.locale));
  const [month, dayOfMonth] = isMonthFirst ? [first, second] : [second, first];
  const day =
    third === undefined
      ? nearestDayOfYear(month, dayOfMonth, outlook)
      : dayFrom(third < 100 ? 2000 + third : third, month, dayOfMonth);
  return { value: { day }, end: at + 1 };
};

const READERS = [
  readNamedDay,
  readDistance,
  readWeekday,
  readOtherSpan,
  readDayAndMonth,
  readMonthAndDay,
  readDigitDate,
];

export function outlookOf({ words, context }: Sentence): Outlook {
  const looksAhead = LOOKING.findAll(words).some(({ values }) => values.includes('ahead'));
  return { today: context.today, looksAhead };
}

export const readDate: DateReader = (sentence, at, outlook) => {
  for (const reader of READERS) {
    const date = reader(sentence, at, outlook);
    if (!date) continue;
    const day = daySchema.safeParse(date.value.day).data;
    const end = skip(sentence, date.end, 'morning', 'afternoon', 'arvo', 'evening', 'night');
    return { value: { ...date.value, day }, end };
  }
  return null;
};
