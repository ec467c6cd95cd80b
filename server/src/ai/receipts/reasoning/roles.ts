import * as labels from '../vocabulary/labels';
import { anyOf } from './wording';

const TOTAL = anyOf(labels.TOTAL);
const ROUNDING = anyOf(labels.ROUNDING);
const TAX = anyOf(labels.TAX);

/** The first that fits decides, so "total tax" is tax and "cash change" is change. */
const ROLES = [
  ['aside', anyOf(labels.ASIDE)],
  ['subtotal', anyOf(labels.SUBTOTAL)],
  ['due', anyOf(labels.DUE)],
  ['total', TOTAL, anyOf(labels.INCLUDING)],
  ['rounding', ROUNDING],
  ['tip', anyOf(labels.TIP)],
  ['discount', anyOf(labels.DISCOUNT)],
  ['tax', TAX],
  ['fee', anyOf(labels.FEE)],
  ['change', anyOf(labels.CHANGE)],
  ['transfer', anyOf(labels.TRANSFER)],
  ['card', anyOf(labels.CARD)],
  ['cash', anyOf(labels.CASH)],
  ['cash', new RegExp(`^(${labels.CASH_WHEN_ALONE.join('|')})$`)],
  ['paid', anyOf(labels.PAID)],
  ['total', TOTAL],
  ['amount', anyOf(labels.AMOUNT)],
] as const;

/** What a row's words say that its figure is. A plain row is most often an item. */
export type Role = (typeof ROLES)[number][0] | 'plain';

export function roleOf(wording: string): Role {
  const found = ROLES.find(([, ...patterns]) => patterns.every((each) => each.test(wording)));
  return found?.[0] ?? 'plain';
}

export const mentionsTotal = (wording: string) => TOTAL.test(wording);
export const mentionsRounding = (wording: string) => ROUNDING.test(wording);
export const mentionsTax = (wording: string) => TAX.test(wording);

const among =
  (...roles: Role[]) =>
  ({ role }: { role: Role }) =>
    roles.includes(role);

export const isTotal = among('total', 'due');
export const isSum = among('subtotal', 'total', 'due');
export const isPayment = among('cash', 'card', 'transfer', 'paid');
export const isAddition = among('tax', 'fee', 'tip');
export const isAdjustment = among('tax', 'fee', 'tip', 'discount', 'rounding');
