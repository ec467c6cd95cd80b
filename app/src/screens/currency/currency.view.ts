import { CURRENCIES, type Currency, type Denomination } from '@tillnote/core/money/currency';
import { compareText, fold } from '@tillnote/core/text';

/** The ledger's own first, then a match on the code, then by name. */
export function matchingCurrencies(query: string, currentCode: string): Currency[] {
  const words = fold(query).split(' ');
  const rank = ({ code }: Currency) => (code === currentCode ? 0 : fold(code) === words[0] ? 1 : 2);
  return CURRENCIES.filter(({ code, name, countries }) =>
    words.every((word) => fold(`${code} ${name} ${countries.join(' ')}`).includes(word)),
  ).sort((a, b) => rank(a) - rank(b) || compareText(a.name, b.name));
}

export function relabelWarning(from: Denomination, to: Currency): string {
  const relabel = `Nothing is converted: 12 ${from.currency} becomes 12 ${to.code}.`;
  if (to.minorDigits === from.minorDigits) return relabel;
  return `${relabel} Deleted entries that ${to.code} cannot hold can no longer be brought back.`;
}
