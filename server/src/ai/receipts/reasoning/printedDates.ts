import { type Day, daySchema } from '@tillnote/core/days';
import { distance } from 'fastest-levenshtein';
import { certaintyOfDigits, type Print } from '../print';
import { MONTHS } from '../vocabulary/calendar';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** A date as printed: the day that it means in each order that makes it one. */
export interface PrintedDate {
  days: Partial<Record<DateOrder, Day>>;
  text: string;
  clarity: number;
}

interface Shape {
  pattern: RegExp;
  orders: DateOrder[];
  clarity: number;
}

// A time often follows with no space: 29.04.2009:48 is in 2020.
const YEAR = String.raw`(20\d\d(?!:\d)|\d\d(?=\d\d?:\d\d|(?![\d]|:\d)))`;
const FULL_YEAR = String.raw`(20\d\d)`;
const PART = String.raw`(\d\d?)`;
const NAME = '([a-z0][a-z01]{1,8}[a-z]|[a-z]{2}1)';
const MARK = ' ?[-/.,]{1,2} ?';
const GAP = "[-/.,' ]{0,3}";
const START = String.raw`(?:(?<!\d|\d[-/.])|(?<=:\d\d))`;

const shape = (source: string, orders: DateOrder[], clarity = 1): Shape => ({
  pattern: new RegExp(source, 'g'),
  orders,
  clarity,
});

/** The plainest first. The last few are what is left when the model misreads or drops a mark. */
const SHAPES = [
  shape(`${START}${FULL_YEAR}(?:${MARK}| ?年 ?)${PART}(?:${MARK}| ?月 ?)${PART}`, ['ymd']),
  ...['/', '-', '[.,]'].map((mark) =>
    shape(`${START}${PART} ?${mark} ?${PART} ?${mark} ?${YEAR}`, ['dmy', 'mdy', 'ymd']),
  ),
  shape(
    `(?<![\\d:])${PART}(?:st|nd|rd|th| de)?${GAP}${NAME}(?: de)?${GAP}${YEAR}(?![,'] ?\\d\\d(?!:))`,
    ['dmy'],
  ),
  shape(`(?<![a-z])${NAME}${GAP}${PART}(?:st|nd|rd|th)?${GAP}${YEAR}`, ['mdy']),
  shape(`${PART}${MARK}${PART}${MARK}${FULL_YEAR}`, ['dmy', 'mdy'], 0.9),
  shape(`${START}${PART}/${PART}[17 ]${YEAR}`, ['dmy', 'mdy'], 0.6),
  shape(`${START}${PART}[17 ](\\d\\d)/${YEAR}`, ['dmy', 'mdy'], 0.6),
  shape(`\\b${FULL_YEAR}(\\d\\d)(\\d\\d)`, ['ymd'], 0.4),
];

/** A month's number from its digits or its name, which may be cut short or have a letter wrong. */
function monthNumberOf(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  const name = text.replaceAll('0', 'o').replaceAll('1', 'l');
  const monthsWhere = (fits: (names: string[]) => boolean) =>
    MONTHS.flatMap((names, index) => (fits(names) ? index + 1 : []));
  const exact = monthsWhere((names) => names.some((each) => each.startsWith(name)));
  const near = monthsWhere(([english = '']) => distance(english.slice(0, name.length), name) === 1);
  const [month = 0, ...rivals] = exact.length > 0 ? exact : near;
  return rivals.length > 0 ? 0 : month;
}

function dayFrom(parts: string[], order: DateOrder): Day | undefined {
  const part = (letter: string) => parts[order.indexOf(letter)] ?? '';
  if (part('y').length < 2) return undefined;
  const month = String(monthNumberOf(part('m'))).padStart(2, '0');
  return daySchema.safeParse(
    `${part('y').padStart(4, '20')}-${month}-${part('d').padStart(2, '0')}`,
  ).data;
}

export function datesIn(row: Print): PrintedDate[] {
  let text = row.text
    .toLowerCase()
    .replace(/(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g, '0')
    .replace(/(?<=[\d/])[il](?=[\d/])/g, '1')
    .replace(/(?<=[\d/])b(?=[\d/])/g, '8');

  const dates: PrintedDate[] = [];
  for (const { pattern, orders, clarity } of SHAPES) {
    for (const match of text.matchAll(pattern)) {
      const [whole, ...parts] = match;
      const days = orders.map((order) => [order, dayFrom(parts, order)]).filter(([, day]) => day);
      if (days.length === 0) continue;
      const certainty = certaintyOfDigits(row, match.index, whole.length);
      dates.push({
        days: Object.fromEntries(days),
        text: whole,
        clarity: clarity * certainty ** 2,
      });
      text = text.replace(whole, ' '.repeat(whole.length));
    }
  }
  return dates;
}
