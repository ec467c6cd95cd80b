import { toAmountInput, type MoneyStyle } from '@tillnote/core/money/format';
import { parseAmount } from '@tillnote/core/money/parse';
import type { TillDay } from '../../services/closeDay/tillDay';
import type { TillCount } from '../../services/closeDay/tillSums';

export type CountField = keyof TillCount;
export type CountTexts = Record<CountField, string>;

/** The day's own count if it has one, or else the float that the last close left in the till. */
export function startingTexts({ close, lastClose }: TillDay, money: MoneyStyle): CountTexts {
  const text = (amountMinor?: number) => (amountMinor ? toAmountInput(amountMinor, money) : '');
  return {
    floatMinor: text(close ? close.floatMinor : lastClose?.leftMinor),
    bankedMinor: text(close?.bankedMinor),
    takenHomeMinor: text(close?.takenHomeMinor),
    countedMinor: close ? toAmountInput(close.countedMinor, money) : '',
  };
}

/** An empty field is nothing, except the count itself, which has to be typed even if it is 0. */
export function readCount(texts: CountTexts, money: MoneyStyle) {
  const errors: Partial<CountTexts> = {};

  function read(field: CountField): number {
    const parsed = parseAmount(texts[field], money);
    if (parsed.ok) return parsed.amountMinor;
    if (parsed.problem === 'empty') {
      if (field === 'countedMinor') errors[field] = 'Enter what you counted.';
    } else if (parsed.problem !== 'zero') {
      errors[field] = parsed.message;
    }
    return 0;
  }

  const count: TillCount = {
    floatMinor: read('floatMinor'),
    bankedMinor: read('bankedMinor'),
    takenHomeMinor: read('takenHomeMinor'),
    countedMinor: read('countedMinor'),
  };
  return { count, errors };
}
