import { partsOf, signedValueOf } from './arithmetic';
import { isDayReport } from './kind';
import { type Line, pricesOf, readingsOf, valueOf } from './lines';
import { isAdjustment, isSum, isPayment, isTotal, type Role } from './roles';

const recast = (lines: Line[], role: Role, fits: (line: Line, index: number) => boolean) =>
  lines.map((line, index) => (fits(line, index) ? { ...line, role } : line));

/** "Birthday card" and "Steak tips" are items when the first sum needs them. */
function withDisguisedItems(lines: Line[]): Line[] {
  const end = lines.findIndex((line) => isSum(line) && valueOf(line));
  const sum = lines[end];
  if (!sum) return lines;
  const couldBeItem = ({ role }: Line) =>
    ['card', 'cash', 'change', 'aside'].includes(role) ||
    (sum.role === 'subtotal' && ['tip', 'amount', 'rounding'].includes(role));
  const asItems = recast(lines.slice(0, end), 'plain', couldBeItem);
  const parts = partsOf(valueOf(sum) ?? 0, asItems) ?? [];
  const items = lines.filter((_, index) => parts.some((part) => part === asItems[index]));
  // Payments alone that add up are a day's takings.
  if (items.every(isPayment)) return lines;
  return recast(lines, 'plain', (line) => couldBeItem(line) && items.includes(line));
}

/** Whatever its label, a sum with its tax or rounding added is a total. */
function withUnlabelledTotals(lines: Line[]): Line[] {
  return recast(lines, 'total', (line, index) => {
    const value = valueOf(line);
    const previous = lines.slice(0, index).findLast(valueOf);
    if (line.role !== 'plain' || !value || !previous || !isAdjustment(previous)) return false;
    const [base, ...rest] = partsOf(value, lines.slice(0, index)) ?? [];
    return !!base && isSum(base) && rest.every(isAdjustment);
  });
}

const isRound = (line: Line) => String(valueOf(line)).endsWith('00');

/** In any language, a bill that ends 19.80, 50.00, 30.20 was paid in cash. */
function withUnlabelledChange(lines: Line[]): Line[] {
  const priced = lines.filter(valueOf);
  const start = Math.max(priced.findLastIndex(isSum), 0);
  const change = priced.find((line, index) => {
    const [bill, given] = [priced[index - 2], priced[index - 1]];
    if (index - 2 < start || !bill || !given || line.role !== 'plain') return false;
    const isGiven = isPayment(given) || (given.role === 'plain' && isRound(given));
    return isGiven && signedValueOf(bill) + (valueOf(line) ?? 0) === valueOf(given);
  });
  return recast(lines, 'change', (line) => line === change);
}

const hasRate = (line?: Line) => !!line && line.role !== 'tax' && /\d ?%/.test(line.print.text);

/** Tips to choose from come as a few rates close together, each perhaps with its own total. */
function isTipSuggestion(lines: Line[], index: number): boolean {
  const rateAt = (offset: number) => hasRate(lines[index + offset]);
  if (rateAt(0)) return [-2, -1, 1, 2].some(rateAt) || lines[index - 1]?.role === 'aside';
  return rateAt(-1) && !rateAt(-2) && (rateAt(1) || rateAt(-3));
}

/** The foot of a table, what is left after a part payment, or the bill with a suggested tip. */
function isSideTotal(line: Line, bill: number, between: Line[]): boolean {
  const value = valueOf(line);
  if (!isTotal(line) || value === null || value === bill) return false;
  const previous = between.at(-1);
  return (
    pricesOf(line).length > 1 ||
    (value < bill && between.some(isPayment)) ||
    (previous?.role === 'aside' && valueOf(previous) === value - bill)
  );
}

function withAsides(lines: Line[]): Line[] {
  const start = lines.findIndex((line) => isTotal(line) && readingsOf(line).some(Boolean));
  const billLine = lines[start];
  if (!billLine) return lines;
  const bill = Math.min(...readingsOf(billLine));
  return recast(
    lines,
    'aside',
    (line, index) =>
      index > start &&
      (isTipSuggestion(lines, index) || isSideTotal(line, bill, lines.slice(start, index))),
  );
}

/** A till's report has a grand total too, but that counts every day since the till was new. */
const withoutRunningTotals = (lines: Line[]) =>
  isDayReport(lines) && lines.some((line) => line.role === 'total' && valueOf(line))
    ? recast(lines, 'aside', ({ role }) => role === 'due')
    : lines;

/** Corrects the roles that words suggested, by where each line stands and what it adds up to. */
export const withRolesByLayout = (lines: Line[]) =>
  [
    withoutRunningTotals,
    withDisguisedItems,
    withUnlabelledTotals,
    withUnlabelledChange,
    withAsides,
  ].reduce((soFar, correct) => correct(soFar), lines);
