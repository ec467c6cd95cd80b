import { DAY_REPORT, FUEL, POLICY, REFUND } from '../vocabulary/headings';
import { type Line, valueOf } from './lines';
import { isPayment, isTotal } from './roles';
import { anyOf } from './wording';

const DAY_REPORT_TITLE = anyOf(DAY_REPORT);
const REFUND_WORD = anyOf(REFUND);
const POLICY_WORD = anyOf(POLICY);
const FUEL_WORD = anyOf(FUEL);
const MAX_TITLE_WORDS = 3;

type ReceiptKind = 'purchase' | 'refund' | 'dayReport';

const saysRefund = ({ wording }: Line) =>
  REFUND_WORD.test(wording) &&
  !POLICY_WORD.test(wording) &&
  wording.split(' ').length <= MAX_TITLE_WORDS;

/** A refund says so in its title or beside its total, or has its figures below zero. */
export function kindOf(lines: Line[], total: number | null): ReceiptKind {
  if (isDayReport(lines)) return 'dayReport';
  const priced = lines.filter(valueOf);
  const totals = priced.filter((line) => (total ? valueOf(line) === total : isTotal(line)));
  const firstSum = priced.find(({ role }) => role !== 'plain');
  const titles = lines
    .slice(0, firstSum && lines.indexOf(firstSum))
    .filter((line) => valueOf(line) === null);

  // One minus sign may be a speck, or the end of a row of dashes.
  const negatives = priced.filter((line) => line.figure?.isNegative && !isPayment(line));
  const isBelowZero =
    negatives.length > 1 && negatives.some((line) => totals.includes(line) && isTotal(line));
  return isBelowZero || [...titles, ...totals].some(saysRefund) ? 'refund' : 'purchase';
}

export const isDayReport = (lines: Line[]) =>
  lines.some(({ wording }) => DAY_REPORT_TITLE.test(wording));

export const isForFuel = (lines: Line[]) => lines.some(({ wording }) => FUEL_WORD.test(wording));
