import { type Line, pricesOf, valueOf } from './lines';
import { isPayment, isTotal } from './roles';

const hasRate = (line?: Line) => !!line && /\d ?%/.test(line.print.text);

/** Tips to choose from come as a few rates close together, each perhaps with its own total. */
function isTipSuggestion(lines: Line[], index: number): boolean {
  const rateAt = (offset: number) =>
    hasRate(lines[index + offset]) && lines[index + offset]?.role !== 'tax';
  if (rateAt(0)) return [-2, -1, 1, 2].some(rateAt) || lines[index - 1]?.role === 'aside';
  return rateAt(-1) && !rateAt(-2) && (rateAt(1) || rateAt(-3));
}

/** The foot of a tax table, or what is left to pay after a part payment. */
function isLesserTotal(line: Line, bill: Line, between: Line[]): boolean {
  const isSmaller = (valueOf(line) ?? Infinity) < (valueOf(bill) ?? 0);
  return isTotal(line) && isSmaller && (pricesOf(line).length > 1 || between.some(isPayment));
}

/** Marks the rows below the total that look like a part of the bill and are not. */
export function withAsides(lines: Line[]): Line[] {
  const billIndex = lines.findIndex((line) => isTotal(line) && valueOf(line));
  const bill = lines[billIndex];
  if (!bill) return lines;
  return lines.map((line, index) => {
    const isAside =
      index > billIndex &&
      (isTipSuggestion(lines, index) || isLesserTotal(line, bill, lines.slice(billIndex, index)));
    return isAside ? { ...line, role: 'aside' } : line;
  });
}
