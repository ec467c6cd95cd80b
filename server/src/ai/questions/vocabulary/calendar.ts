import type { TimeUnit } from '../periods/period';

// prettier-ignore
export const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

// prettier-ignore
export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

export const TIME_UNITS: TimeUnit[] = ['day', 'week', 'month', 'quarter', 'year'];

/** The month that each season starts in, north of the equator. */
export const SEASONS: Record<string, number> = {
  spring: 3,
  summer: 6,
  autumn: 9,
  winter: 12,
};

export const SOUTHERN_REGIONS = ['AU', 'NZ', 'ZA', 'NA', 'BW', 'ZW', 'AR', 'BR', 'CL', 'UY'];

export const NAMED_DAYS: Record<string, [month: number, day: number]> = {
  'new years day': [1, 1],
  'valentines day': [2, 14],
  valentines: [2, 14],
  'st patricks day': [3, 17],
  halloween: [10, 31],
  'bonfire night': [11, 5],
  'christmas eve': [12, 24],
  'christmas day': [12, 25],
  'boxing day': [12, 26],
  'new years eve': [12, 31],
};

export const TAX_YEAR_STARTS: Record<string, [month: number, day: number]> = {
  GB: [4, 6],
  AU: [7, 1],
  NZ: [4, 1],
  IN: [4, 1],
  ZA: [3, 1],
  US: [1, 1],
  CA: [1, 1],
  IE: [1, 1],
};

// prettier-ignore
export const CARDINALS: Record<string, number> = {
  one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, eighteen: 18, twenty: 20,
  thirty: 30, forty: 40, sixty: 60, ninety: 90, 'couple of': 2, couple: 2, few: 3,
};

// prettier-ignore
export const ORDINALS: Record<string, number> = {
  first: 1, second: 2, third: 3, fourth: 4, fifth: 5, sixth: 6, seventh: 7, eighth: 8, ninth: 9,
  tenth: 10, eleventh: 11, twelfth: 12, fifteenth: 15, twentieth: 20, thirtieth: 30,
};

/** Other words of the period rules that are worth mending when misspelt. */
export const PERIOD_WORDS = `today, yesterday, this, last, past, previous, since, between, from,
  until, through, before, after, weekend, fortnight, beginning, start, christmas, first, second`;
