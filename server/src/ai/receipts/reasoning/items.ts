import { COLUMN_GAP, slicePrint, spelled } from '../print';
import { COLUMNS } from '../vocabulary/headings';
import { partsOf, signedValueOf } from './arithmetic';
import { hasWords, type Line, valueOf } from './lines';
import { isPayment, isSum } from './roles';
import { anyOf } from './wording';

const COLUMN_HEADING = anyOf(COLUMNS);
const CODE_OR_LOOSE_END = /\d{6,}|\([^)]*$|[^\p{L}\d)%]+$/gu;
const QUANTITY_OF_ONE = /^1 ?x? (?=\p{L})/iu;

export interface Item {
  name: string;
  value: number;
}

/** The priced lines above the first sum: just those that add up to it, where some do. */
function itemLines(lines: Line[]): Line[] {
  const priced = lines.filter((line) => valueOf(line) && line.role !== 'aside');
  const end = priced.findIndex(
    (line) => isSum(line) || isPayment(line) || line.role === 'tax' || line.role === 'amount',
  );
  const listed = end < 0 ? priced : priced.slice(0, end);
  const sum = priced.find(isSum)?.figure?.value ?? Infinity;
  const last = listed.at(-1);
  const parts = partsOf(sum, listed) ?? partsOf(sum, listed.slice(0, -1));
  if (parts) return parts;
  if (last && valueOf(last) === sum) return [last];
  return listed.filter(({ role }) => role === 'plain' || role === 'discount' || role === 'fee');
}

/** The line's words, without its prices and product codes. */
function nameOn({ print, figures }: Line): string {
  const prices = figures.filter(
    ({ value, start }) => value !== null && !/\p{L}{3}/u.test(print.text.slice(start)),
  );
  return spelled(slicePrint(print, 0, prices[0]?.start))
    .split(COLUMN_GAP)
    .filter((column) => /\p{L}{2}/u.test(column))
    .join(' ')
    .replace(CODE_OR_LOOSE_END, '')
    .replace(QUANTITY_OF_ONE, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function findItems(lines: Line[]): Item[] {
  const priced = itemLines(lines);
  const nameAt = (line: Line, offset: number) => {
    const other = lines[lines.indexOf(line) + offset];
    const isName =
      other?.role === 'plain' && !priced.includes(other) && !COLUMN_HEADING.test(other.wording);
    return isName && hasWords(other) ? nameOn(other) : '';
  };

  // A till that gives each item two rows puts every name on the same side of its price.
  const nameless = priced.filter((line) => !/\p{L}{3}|\p{Script=Han}/u.test(nameOn(line)));
  const namedFrom = (offset: number) => nameless.filter((line) => nameAt(line, offset)).length;
  const side = namedFrom(1) > namedFrom(-1) ? 1 : -1;

  return priced.map((line) => ({
    name: (nameless.includes(line) && nameAt(line, side)) || nameOn(line),
    value: signedValueOf(line),
  }));
}
