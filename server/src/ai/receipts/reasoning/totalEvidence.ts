import { partsOf, workedTotal } from './arithmetic';
import { type Line, pricesOf, readingsOf, valueOf } from './lines';
import { isAddition, isAdjustment, isPayment, isSum, isTotal } from './roles';
import { fading, type Vote } from './votes';

/** What each kind of evidence for a total is worth when it is clearly printed. */
const WEIGHTS = {
  due: 3.5,
  total: 3,
  addsUp: 3,
  payment: 2.5,
  amount: 2,
  workedOut: 1.5,
  cashWithoutChange: 1,
  lastSubtotal: 1,
};
/** The share of its weight that evidence keeps when something speaks against it. */
const DOUBTED = 0.3;

type Evidence = (lines: Line[]) => Vote<number>[];

function clarityOf(line: Line): number {
  return (line.figure?.certainty ?? 0) ** 2 * (valueOf(line) === null ? DOUBTED : 1);
}

const votesOf = (line: Line, weight: number) =>
  readingsOf(line).map((value) => ({ value, weight: weight * clarityOf(line) }));

/** A lost digit, or a sign read as one, leaves a total far from its subtotal. */
function isOutOfScale(value: number, above: Line[]): boolean {
  const index = above.findLastIndex((line) => line.role === 'subtotal' && valueOf(line));
  const subtotal = above[index]?.figure?.value;
  if (!subtotal || partsOf(value, above)) return false;
  const isReduced = above
    .slice(index)
    .some((line) => valueOf(line) && (line.role === 'discount' || line.figure?.isNegative));
  return value > 3 * subtotal || (10 * value < 9 * subtotal && !isReduced);
}

/** "Total" is only a step on the way when a tax or a discount and then another total follow. */
function isInterim(line: Line, below: Line[]): boolean {
  const next = below.findIndex((other) => isTotal(other) && valueOf(other));
  const isAdjusted = below.slice(0, next).some((other) => isAdjustment(other) && valueOf(other));
  return next > 0 && isAdjusted && below[next]?.figure?.value !== valueOf(line);
}

const labelled: Evidence = (lines) =>
  lines.flatMap((line, index) => {
    if (line.role !== 'due' && line.role !== 'total' && line.role !== 'amount') return [];
    const isStep = isInterim(line, lines.slice(index + 1));
    return votesOf(line, WEIGHTS[line.role]).map(({ value, weight }) => ({
      value,
      weight: weight * (isStep || isOutOfScale(value, lines.slice(0, index)) ? DOUBTED : 1),
    }));
  });

/** The largest figure of the bill, with nothing added below it, may be a total with no label. */
function isLastWord(lines: Line[], index: number): boolean {
  const isOfBill = (line: Line) => !['cash', 'paid', 'change', 'aside'].includes(line.role);
  const [line, next] = lines.slice(index).filter((each) => each.role !== 'plain' || valueOf(each));
  const largest = Math.max(...lines.filter(isOfBill).map((each) => valueOf(each) ?? 0));
  return (
    !!line &&
    line === lines[index] &&
    isOfBill(line) &&
    valueOf(line) === largest &&
    !(next && isAddition(next))
  );
}

const addsUp: Evidence = (lines) =>
  lines.flatMap((line, index) =>
    isTotal(line) || isLastWord(lines, index)
      ? readingsOf(line)
          .filter((value) => partsOf(value, lines.slice(0, index)))
          .map((value) => ({ value, weight: WEIGHTS.addsUp }))
      : [],
  );

const workedOut: Evidence = (lines) => {
  const worked = workedTotal(lines);
  if (!worked) return [];
  return [
    { value: worked.sum, weight: WEIGHTS.workedOut * Math.min(...worked.parts.map(clarityOf)) },
  ];
};

const lastSubtotal: Evidence = (lines) =>
  lines.flatMap((line, index) =>
    !isTotal(line) && !isPayment(line) && isLastWord(lines, index)
      ? votesOf(line, WEIGHTS.lastSubtotal)
      : [],
  );

/** What was handed over, less the change. Several payments count together if that is a sum. */
const paid: Evidence = (lines) => {
  const changeLine = lines.find((line) => line.role === 'change' && line.figure);
  const [change = 0] = changeLine ? readingsOf(changeLine) : [];
  const payments = lines.filter((line) => isPayment(line) && valueOf(line));

  const together = payments.reduce((sum, line) => sum + (valueOf(line) ?? 0), -change);
  if (payments.length > 1 && lines.filter(isSum).flatMap(pricesOf).includes(together)) {
    return [{ value: together, weight: WEIGHTS.payment }];
  }
  return payments.flatMap((line) => {
    if (line.role === 'card' || line.role === 'transfer') return votesOf(line, WEIGHTS.payment);
    if (!changeLine) return votesOf(line, WEIGHTS.cashWithoutChange);
    return votesOf(line, WEIGHTS.payment * (changeLine.figure?.certainty ?? 0)).map((vote) => ({
      ...vote,
      value: vote.value - change,
    }));
  });
};

/** Every reason that one reading of a receipt gives for believing a figure to be its total. */
export const evidenceForTotal: Evidence = (lines) =>
  [labelled, addsUp, workedOut, lastSubtotal, paid]
    .flatMap((evidence) => fading(evidence(lines)))
    .filter(({ value }) => value > 0);
