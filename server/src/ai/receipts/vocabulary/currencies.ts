import { listOf } from '../../categories/phrases';

/** Only codes that are no word: a menu has CUP, TOP and ALL without meaning money. */
export const CURRENCY_CODES = listOf(`
  USD, EUR, GBP, CAD, AUD, NZD, CHF, SEK, NOK, DKK, ISK, PLN, CZK, HUF, HRK, BGN, JPY, CNY, HKD,
  TWD, KRW, SGD, MYR, IDR, THB, VND, PHP, INR, AED, SAR, QAR, KWD, BHD, OMR, JOD, EGP, ZAR, NGN,
  KES, MXN, BRL`).map((code) => code.toUpperCase());

/** Signs and words that mean one currency only. */
export const CURRENCY_SIGNS: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  '£': 'GBP',
  RM: 'MYR',
  RP: 'IDR',
  ZL: 'PLN',
  KC: 'CZK',
  KD: 'KWD',
  RMB: 'CNY',
  円: 'JPY',
};
