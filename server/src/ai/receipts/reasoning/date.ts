import { type Day, daysBetween } from '@tillnote/core/days';
import type { AiContext } from '@tillnote/core/wire/ai';
import { DATE_LABEL, OTHER_DATE_LABEL } from '../vocabulary/calendar';
import type { Line } from './lines';
import { type DateOrder, datesIn, type PrintedDate } from './printedDates';
import { tally } from './votes';
import { anyOf } from './wording';

const LABEL = anyOf(DATE_LABEL);
const OTHER_LABEL = anyOf(OTHER_DATE_LABEL);
const TIME = /\d:\d\d/;
const US_ADDRESS = /[a-z], ?[A-Z]{2},? \d{5}\b/;

/** A clearly printed date weighs 1, and half as much again beside a time or the word for date. */
const SUPPORTED = 1.5;
const ENOUGH = 0.3;
const SURE = 0.9;
const LEAD = 1.25;
const RECENT_DAYS = 45;
/** A till across a time zone may be a day ahead. */
const MAX_DAYS_AHEAD = 1;

export interface ReceiptDate {
  day: Day | null;
  /** Whether another look at the photo could change it. */
  isClear: boolean;
  isSure: boolean;
  others: Day[];
}

function orderOfLocale(locale: string): DateOrder {
  const [first] = new Intl.DateTimeFormat(locale)
    .formatToParts(0)
    .filter(({ type }) => type !== 'literal');
  return first?.type === 'month' ? 'mdy' : first?.type === 'day' ? 'dmy' : 'ymd';
}

/** The order that the receipt itself gives away, wherever the phone is from. */
function orderShown(dates: PrintedDate[], lines: Line[]): DateOrder | undefined {
  const numeric = dates.filter(({ text }) => !/[a-z]/.test(text));
  const plain = numeric.find(
    ({ days, clarity }) => clarity > SURE && !days.ymd && !days.dmy !== !days.mdy,
  );
  if (plain) return plain.days.dmy ? 'dmy' : 'mdy';
  if (lines.some(({ print }) => US_ADDRESS.test(print.text))) return 'mdy';
  return numeric.some(({ text }) => /^\d\d?\.\d\d?\./.test(text)) ? 'dmy' : undefined;
}

function datesOfSale(lines: Line[]) {
  return lines.flatMap((line, index) => {
    if (OTHER_LABEL.test(line.wording)) return [];
    const nearby = lines.slice(Math.max(index - 1, 0), index + 2);
    const isSupported =
      LABEL.test(line.wording) || nearby.some(({ print }) => TIME.test(print.text));
    return datesIn(line.print).map((date) => ({
      ...date,
      weight: date.clarity * (isSupported ? SUPPORTED : 1),
    }));
  });
}

export function findDate(looks: Line[][], { today, locale }: AiContext): ReceiptDate {
  const dates = looks.flatMap(datesOfSale);
  const shown = orderShown(dates, looks.flat());
  const orders: DateOrder[] = [shown ?? orderOfLocale(locale), 'mdy', 'dmy'];
  const meanings = dates.flatMap(({ days, ...date }) => {
    const usual = orders.flatMap((order) => days[order] ?? []);
    const [value, ...others] = (usual.length > 0 ? usual : Object.values(days)).filter(
      (day) => daysBetween(today, day) <= MAX_DAYS_AHEAD,
    );
    return value ? { ...date, value, others } : [];
  });

  const ranked = tally(meanings);
  const [best, second] = ranked;
  if (!best) return { day: null, isClear: false, isSure: false, others: [] };

  const sources = meanings.filter(({ value }) => value === best.value);
  const swapped = shown ? [] : sources.flatMap(({ others }) => others);
  const isRecent = (day: Day) => daysBetween(day, today) <= RECENT_DAYS;
  const isFound =
    best.weight / looks.length >= ENOUGH && best.weight >= LEAD * (second?.weight ?? 0);
  const isClear = isFound && sources.reduce((sum, { clarity }) => sum + clarity, 0) >= SURE;
  const day = isFound ? best.value : null;
  const others = [best.value, ...swapped, ...ranked.map(({ value }) => value)];
  return {
    day,
    isClear,
    isSure: isClear && !second && (isRecent(best.value) || !swapped.some(isRecent)),
    others: [...new Set(others)].filter((other) => other !== day),
  };
}
