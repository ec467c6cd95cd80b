import { PAYMENT_METHODS, type PaymentMethod } from '@tillnote/core/records';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { Print } from '../print';
import { withAsides } from './asides';
import { findForeignCurrency } from './currency';
import { findDate } from './date';
import { decimalsPrinted } from './figures';
import { findItems } from './items';
import { kindOf } from './kind';
import { type Line, linesOf, readingsOf, valueOf } from './lines';
import { findShop } from './shop';
import { findTax } from './tax';
import { findTotal } from './total';

const MAX_ROW_LENGTH = 200;

/** Full-width digits and marks become plain ones, each in its place. */
function plain({ text, certainties }: Print): Print {
  const narrow = text
    .slice(0, MAX_ROW_LENGTH)
    .replace(/[！-～￡￥]/g, (wide) => wide.normalize('NFKC'));
  return { text: narrow, certainties };
}

/** The one way that it was paid. A method with a figure beside it counts before a mention. */
function findPaymentMethod(lines: Line[]): PaymentMethod | null {
  const methodsOn = (some: Line[]) =>
    PAYMENT_METHODS.filter((method) => some.some(({ role }) => role === method));
  const priced = lines.filter(valueOf);
  const [method, ...others] = methodsOn(priced);
  if (method) return others.length === 0 ? method : null;
  if (priced.some(({ role }) => role === 'change')) return 'cash';
  return lines.some(({ print }) => /[*x#]{4} ?\d{4}/i.test(print.text)) ? 'card' : null;
}

/** What one or more looks at a receipt say, with amounts in the receipt's own decimals. */
export function understand(looks: Print[][], context: AiContext) {
  const rowsByLook = looks.map((rows) => rows.map(plain));
  const decimals = decimalsPrinted(rowsByLook.flat(), context.minorDigits);
  const linesByLook = rowsByLook.map((rows) => withAsides(linesOf(rows, decimals)));
  const total = findTotal(linesByLook);
  const showsTotal = (line: Line) => readingsOf(line).some((value) => value === total.value);
  const lines = linesByLook.find((each) => each.some(showsTotal)) ?? linesByLook[0] ?? [];
  return {
    decimals,
    total,
    date: findDate(linesByLook, context),
    kind: kindOf(lines),
    shop: findShop(lines),
    items: findItems(lines),
    tax: total.value === null ? null : findTax(total.value, lines),
    paymentMethod: findPaymentMethod(lines),
    foreignCurrency: findForeignCurrency(lines, context.currency),
    hasPrices: lines.some((line) => valueOf(line) && (decimals > 0 || line.role !== 'plain')),
  };
}

export type Receipt = ReturnType<typeof understand>;
