import { dayFrom } from '@tillnote/core/dateOrder';
import { ALL_TIME, shiftDays, shiftMonths, weekOf, yearOf, type Day } from '@tillnote/core/days';
import { Unanswerable } from '../unanswerable';
import {
  NAMED_DAYS,
  SEASONS,
  SOUTHERN_REGIONS,
  TAX_YEAR_STARTS,
  WEEKDAYS,
} from '../vocabulary/calendar';
import {
  endingOn,
  oneDay,
  shiftPeriod,
  startingOn,
  unitAround,
  weekdayOf,
  yearNumber,
  type Period,
  type TimeUnit,
} from './period';
import {
  COUNT,
  DAY_NUMBER,
  MONTH,
  monthNumber,
  NTH,
  numberOf,
  oneOf,
  readerOf,
  UNIT,
  unitNamed,
  WEEKDAY,
  YEAR,
  type Clock,
} from './rule';

const LEAP_CYCLE = 4;
/** "More than 2000" is a sum of money. */
const OLDEST_BARE_YEAR = 20;
const ANY_WEEKDAY = `(?:(?:${WEEKDAYS.join('|')}) (?:plus |the )?)?`;
const UP_TO = '(?:to|and|until|till|through) (?:the )?';

const regionOf = (locale: string) => new Intl.Locale(locale).region ?? '';

/** The latest such date, today included. */
function latestDate(month: number, dayOfMonth: number, today: Day): Day {
  for (let yearsBack = 0; yearsBack <= LEAP_CYCLE; yearsBack++) {
    const day = dayFrom(yearNumber(today) - yearsBack, month, dayOfMonth);
    if (day && day <= today) return day;
  }
  throw new Unanswerable('That date is not in the calendar.');
}

const date = (month: number, dayOfMonth: number, { today }: Clock): Period => ({
  ...oneDay(latestDate(month, dayOfMonth, today)),
  yearless: true,
});

const months = (first: number, count: number, { today }: Clock): Period => ({
  ...startingOn(latestDate(first, 1, today), count, 'month'),
  yearless: true,
});

function daysOfMonth([month, first, last]: (string | undefined)[], clock: Clock): Period | null {
  const start = date(monthNumber(month), numberOf(first), clock);
  const to = dayFrom(yearNumber(start.from), monthNumber(month), numberOf(last));
  return to && to >= start.from ? { ...start, to } : null;
}

function dayOfLatestMonth(dayOfMonth: number, { today }: Clock): Period | null {
  const month = shiftMonths(today, dayOfMonth > Number(today.slice(8)) ? -1 : 0);
  const day = dayFrom(yearNumber(month), Number(month.slice(5, 7)), dayOfMonth);
  return day ? oneDay(day) : null;
}

const latestWeekday = (name: string | undefined, upTo: Day) =>
  shiftDays(upTo, -((weekdayOf(upTo) - WEEKDAYS.indexOf(name ?? '') + 7) % 7));

function weekdayOfWeek(name: string | undefined, which: string | undefined, { today }: Clock) {
  return oneDay(latestWeekday(name, unitAround(today, 'week', which === 'last' ? -1 : 0).to));
}

/** Days and weeks run up to today. Longer units are whole ones, as in "last month". */
function lastUnits(count: number, unit: TimeUnit, today: Day): Period {
  const rolls = unit === 'day' || unit === 'week';
  if (rolls || (unit === 'month' && count === 1)) return endingOn(today, count, unit);
  return endingOn(unitAround(today, unit === 'year' ? 'month' : unit, -1).to, count, unit);
}

function season(name: string | undefined, clock: Clock): Period {
  const offset = SOUTHERN_REGIONS.includes(regionOf(clock.locale)) ? 6 : 0;
  return months((((SEASONS[name ?? 'autumn'] ?? 1) + offset - 1) % 12) + 1, 3, clock);
}

function taxYear(which: string | undefined, { today, locale }: Clock): Period {
  const start = TAX_YEAR_STARTS[regionOf(locale)];
  if (!start) {
    throw new Unanswerable('I do not know when your tax year starts. Name its months instead.', [
      'What was my profit from April to March?',
    ]);
  }
  const current = startingOn(latestDate(...start, today), 1, 'year');
  return which ? shiftPeriod(current, -1, 'year') : current;
}

/** A period named in one piece: "last week", "3 March", "Q2", "the past 30 days". */
export const readNamedPeriod = readerOf<Clock, Period>([
  ['day before yesterday', (_, { today }) => oneDay(shiftDays(today, -2))],
  ['today|tonight', (_, { today }) => oneDay(today)],
  ['yesterday|last night', (_, { today }) => oneDay(shiftDays(today, -1))],
  [
    'all time|ever|lifetime|on record|since (?:i|we) (?:first )?(?:started|opened|began)(?: trading)?|since (?:opening|inception|day one)|from day one|since the (?:start|beginning)(?! of)',
    () => ALL_TIME,
  ],
  ['recently|lately|these days', (_, { today }) => endingOn(today, 30, 'day')],
  ['(?:(last|previous)|this|current) (?:tax|financial|fiscal) year', ([l], c) => taxYear(l, c)],
  [
    `${UNIT} before last|last to last ${UNIT}`,
    ([unit, other], { today }) => unitAround(today, unitNamed(unit ?? other), -2),
  ],
  [
    `(?:${COUNT}|a) ${UNIT} (?:ago|back)`,
    ([count, unit], { today }) => unitAround(today, unitNamed(unit), -numberOf(count)),
  ],
  [
    `(?:last|past|previous|recent) ${COUNT} ${UNIT}`,
    ([count, unit], { today }) => lastUnits(numberOf(count), unitNamed(unit), today),
  ],
  [`(?:this )?past ${UNIT}`, ([unit], { today }) => lastUnits(1, unitNamed(unit), today)],
  ['(?:last|past|this) fortnight', (_, { today }) => endingOn(today, 2, 'week')],
  [`${WEEKDAY} (?:of )?(last|this) week`, ([name, which], c) => weekdayOfWeek(name, which, c)],
  [`(last|this) weeks? (?:on )?${WEEKDAY}`, ([which, name], c) => weekdayOfWeek(name, which, c)],
  [
    `(?:this|current|all|whole(?! \\w+ of)|entire(?! \\w+ of)) (?:calendar |whole |entire )?${UNIT}(?<!all \\w+s)(?! 20\\d\\d)|${UNIT}(?= to date| so far)`,
    ([unit, bare], { today }) => unitAround(today, unitNamed(unit ?? bare)),
  ],
  [
    `last (?:full |complete |calendar |financial )?${UNIT}`,
    ([unit], { today }) => unitAround(today, unitNamed(unit), -1),
  ],
  ['last weekend', (_, { today }) => endingOn(shiftDays(weekOf(today).from, -1), 2, 'day')],
  [
    '(?:this (?:past )?)?weekend',
    (_, { today }) => startingOn(latestWeekday('saturday', today), 2, 'day'),
  ],
  [
    `between (?:the )?${DAY_NUMBER} ${UP_TO}${DAY_NUMBER} (?:of )?${MONTH}`,
    ([first, last, month], clock) => daysOfMonth([month, first, last], clock),
  ],
  [
    `${DAY_NUMBER} (?!and)${UP_TO}${DAY_NUMBER} (?:of )?${MONTH}`,
    ([first, last, month], clock) => daysOfMonth([month, first, last], clock),
  ],
  [`${MONTH} ${DAY_NUMBER} (?!and)${UP_TO}${DAY_NUMBER}`, daysOfMonth],
  [`between ${MONTH} ${DAY_NUMBER} and ${DAY_NUMBER}`, daysOfMonth],
  [
    `${ANY_WEEKDAY}${DAY_NUMBER} (?:of )?${MONTH}`,
    ([day, month], clock) => date(monthNumber(month), numberOf(day), clock),
  ],
  [
    `${ANY_WEEKDAY}${MONTH} (?:the )?${DAY_NUMBER}`,
    ([month, day], clock) => date(monthNumber(month), numberOf(day), clock),
  ],
  [`(?:month of )?${MONTH}`, ([month], clock) => months(monthNumber(month), 1, clock)],
  [
    `(?:q|quarter) ([1-4]|one|two|three|four)|${NTH} quarter`,
    ([number, nth], clock) => months(numberOf(number ?? nth) * 3 - 2, 3, clock),
  ],
  ['h ([12])', ([half], clock) => months(numberOf(half) * 6 - 5, 6, clock)],
  [oneOf(Object.keys(SEASONS)), ([name], clock) => season(name, clock)],
  [
    oneOf(Object.keys(NAMED_DAYS)),
    ([name = ''], clock) => (NAMED_DAYS[name] ? date(...NAMED_DAYS[name], clock) : null),
  ],
  [`last ${WEEKDAY}`, ([name], { today }) => oneDay(latestWeekday(name, shiftDays(today, -1)))],
  [`(?:this (?:past )?)?${WEEKDAY}`, ([name], { today }) => oneDay(latestWeekday(name, today))],
  [
    `(?:(?:calendar )?year )?${YEAR}`,
    ([year], { today }) =>
      yearNumber(today) - Number(year) > OLDEST_BARE_YEAR ? null : yearOf(`${year}-01-01`),
  ],
  [NTH, ([day], clock) => dayOfLatestMonth(numberOf(day), clock)],
]);
