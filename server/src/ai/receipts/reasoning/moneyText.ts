const eitherOf = (flags: string, patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const NOT_MONEY = eitherOf('gi', [
  /\d{1,2}(?:[.,] ?\d{1,4})? ?%/, // a rate
  /\b\d{1,4}([/.-])\d{1,2}\1\d{2,4}/, // a date
  /\b\d{1,2}:\d\d(?::\d\d| ?[ap]m?\b)|\d{1,2}[.:]\d\d ?uhr/, // a time
  /[#*x]{3,20} ?\d{4}\b(?![.,]\d)|#\d{1,20}\b(?![.,]\d)/, // a card's or an order's number
]);

export const NUMBER = eitherOf('gu', [
  /(?<![\d.,])\d{1,3}(?: \d{3})+(?:[.,]\d\d)?(?![.,]?\d)/u, // 1 250,00
  /(?<![\d.,])\d{1,3}(?: {1,2}000| \d\d|[.,] {2}\d\d) ?$/u, // a mark lost in a gap, ending the row
  /(?<![\p{L}\d.])\.\d\d\b/u, // .75
  /\d+(?:(?: ?[.,] ?(?=\d\d)|[.,':-])\d+)*/u, // 1,250.00, and 10. 20 or 9-76 as misread
]);

const LOOK_ALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  L: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};
const MISREAD_PRICE = eitherOf('g', [
  /(?:\d[\dOo]{0,8}|\bO)[.,][\dOo][\dOoS]{1,2}\b/,
  /(?<=\$)\d[\dOoIlLZSGB]{0,4}\.[\dOoIlLZSGB]{2}/,
]);

/** Large print comes apart: "2 1 . 6 0", "$1 21.60", "21  .60". */
const SCATTERED_PRICE =
  /(?:\b(?:\d ){2,5}[.,] \d ?\d|(?<=\$)\d{1,3} \d{1,2}\.\d\d|(?<![\d.,])\d{2,4} {2}\.\d\d) ?$/;

/** The row with its prices mended and other numbers blanked. Each still starts where it did. */
export function moneyText(text: string): string {
  return text
    .replace(MISREAD_PRICE, (price) =>
      price.replace(/[a-z]/gi, (mark) => LOOK_ALIKES[mark] ?? mark),
    )
    .replace(/(?<=\d)[.,:]--? ?$/, ',00')
    .replace(SCATTERED_PRICE, (price) => price.replaceAll(' ', ''))
    .replace(/(?<=\b\d{1,4})[€Ee](?=\d\d\b)/g, ',')
    .replace(NOT_MONEY, (match) => ' '.repeat(match.length));
}
