/** One spelling for comparing and searching: no case, no accents, single spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** For sorting. On Android, `localeCompare` builds a collator for every comparison. */
export const compareText = new Intl.Collator().compare;

/** "1 entry", "2 entries". Hermes has no Intl.PluralRules. */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
