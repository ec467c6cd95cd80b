import { type Line, readingsOf, valueOf } from './lines';
import { isAdjustment, isPayment, isSum } from './roles';

const MAX_WAYS = 128;

export const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

interface Way {
  sum: number;
  parts: Line[];
}

/** What a line can add to a sum below it. A rounding's minus sign is too faint to rely on. */
function termsOf(line: Line): number[] {
  if (isPayment(line) || line.role === 'change' || line.role === 'aside') return [];
  if (line.role === 'plain' && valueOf(line) === null) return [];
  return readingsOf(line)
    .filter(Boolean)
    .flatMap((value) => {
      if (line.role === 'discount') return [-value];
      return line.role === 'rounding' || line.figure?.isNegative ? [-value, value] : [value];
    });
}

/**
 * The lines just above that add up to a value, or null. An item cannot be left out of the run;
 * a subtotal, a tax or a discount can, since it may only repeat what other lines hold.
 */
export function partsOf(value: number, above: Line[]): Line[] | null {
  let ways: Way[] = [{ sum: 0, parts: [] }];
  for (const line of above.toReversed()) {
    const terms = termsOf(line);
    if (terms.length === 0) continue;
    const longer = ways.flatMap(({ sum, parts }) =>
      terms.map((term) => ({ sum: sum + term, parts: [line, ...parts] })),
    );
    const found = longer.find(({ sum, parts }) => sum === value && parts.length > 1);
    if (found) return found.parts;
    ways = [...longer, ...(line.role === 'plain' ? [] : ways)].slice(0, MAX_WAYS);
  }
  return null;
}

/** The last subtotal with the taxes, fees and discounts printed under it, worked out afresh. */
export function workedTotal(lines: Line[]): Way | null {
  const priced = lines.filter((line) => valueOf(line) !== null || isAdjustment(line));
  const index = priced.findLastIndex((line, at) => {
    const next = priced[at + 1];
    return line.role === 'subtotal' && valueOf(line) && next && isAdjustment(next);
  });
  const [subtotal, ...below] = index < 0 ? [] : priced.slice(index);
  if (!subtotal) return null;
  const end = below.findIndex((line) => !isAdjustment(line));
  const parts = [subtotal, ...(end < 0 ? below : below.slice(0, end))];
  if (parts.some((line) => valueOf(line) === null)) return null;
  return { parts, sum: sumOf(parts.map(signedValueOf)) };
}

export function signedValueOf(line: Line): number {
  const isTakenOff = line.role === 'discount' || line.figure?.isNegative;
  return (isTakenOff ? -1 : 1) * (valueOf(line) ?? 0);
}
