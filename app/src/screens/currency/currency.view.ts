import { CURRENCIES, type Currency, type Denomination } from '@tillnote/core/money/currency';
import { compareText, fold } from '@tillnote/core/text';

/** The ledger's own first, then codes and names that start as typed, then the rest by name. */
export function matchingCurrencies(query: string, currentCode: string): Currency[] {
  const words = fold(query).split(' ');
  const startsAsTyped = (text: string) => fold(text).startsWith(fold(query));
  const rank = ({ code, name }: Currency) =>
    [code === currentCode, startsAsTyped(code), startsAsTyped(name), true].indexOf(true);
  return CURRENCIES.filter(({ code, name, countries }) =>
    words.every((word) => fold(`${code} ${name} ${countries.join(' ')}`).includes(word)),
  ).sort((a, b) => rank(a) - rank(b) || compareText(a.name, b.name));
}

export function relabelWarning(from: Denomination, to: Currency): string {
  const relabel = `Nothing is converted: 12 ${from.currency} becomes 12 ${to.code}.`;
  if (to.minorDigits === from.minorDigits) return relabel;
  return `${relabel} Deleted entries that ${to.code} cannot hold can no longer be brought back.`;
}
