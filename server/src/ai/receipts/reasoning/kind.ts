import { DAY_REPORT, POLICY, REFUND } from '../vocabulary/headings';
import { type Line, valueOf } from './lines';
import { isTotal } from './roles';
import { anyOf } from './wording';

const DAY_REPORT_TITLE = anyOf(DAY_REPORT);
const REFUND_WORD = anyOf(REFUND);
const POLICY_WORD = anyOf(POLICY);
const MAX_TITLE_WORDS = 3;

export type ReceiptKind = 'purchase' | 'refund' | 'dayReport';

export const saysRefund = ({ wording }: Line) =>
  REFUND_WORD.test(wording) &&
  !POLICY_WORD.test(wording) &&
  wording.split(' ').length <= MAX_TITLE_WORDS;

/** A refund says so in its title or beside its total, or has a total below zero. */
export function kindOf(lines: Line[]): ReceiptKind {
  const totals = lines.filter((line) => isTotal(line) && valueOf(line));
  const [total] = totals;
  const titles = lines
    .slice(0, total && lines.indexOf(total))
    .filter((line) => !/\d[.,]\d/.test(line.print.text));
  if (lines.some(({ wording }) => DAY_REPORT_TITLE.test(wording))) return 'dayReport';

  const priced = lines.filter((line) => total && valueOf(line) === valueOf(total));
  const isBelowZero =
    total?.figure?.isNegative &&
    (priced.length === 1 ||
      lines.filter((line) => valueOf(line) && line.figure?.isNegative).length > 1);
  return isBelowZero || [...titles, ...totals].some(saysRefund) ? 'refund' : 'purchase';
}
