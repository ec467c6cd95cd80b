import { OTHER } from '@tillnote/core/categories';
import { MAX_ITEM_NAME_LENGTH, MAX_ITEMS } from '@tillnote/core/limits';
import { toDecimalText } from '@tillnote/core/money/format';
import { parseAmount } from '@tillnote/core/money/parse';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { ReceiptResult } from '@tillnote/core/wire/receipt';
import { pickCategory } from '../categories/pickCategory';
import type { Item } from './reasoning/items';
import type { Receipt } from './reasoning/receipt';

const MAX_CHOICES = 3;
const FUEL = 'Fuel';

function categoryOf({ kind, shop, items, isFuel }: Receipt, { categories }: AiContext) {
  if (kind === 'refund') return { name: OTHER, sure: true };
  if (kind === 'dayReport') return pickCategory('sales', 'income', categories);
  const clues = [shop, ...items.map(({ name }) => name), isFuel ? FUEL : ''];
  return pickCategory(clues.join('\n'), 'expense', categories);
}

function itemsOf({ kind, items, isFuel, total }: Receipt): Item[] {
  if (kind === 'dayReport') return [];
  if (kind === 'refund')
    return items.map(({ name, value }) => ({ name, value: value && Math.abs(value) }));
  return isFuel && total.value && items.length === 0 ? [{ name: FUEL, value: total.value }] : items;
}

/** The receipt in the ledger's terms: its minor units and its categories. */
export function draftOf(receipt: Receipt, context: AiContext): ReceiptResult {
  const { total, date, kind, tax, foreignCurrency } = receipt;
  const { minorDigits } = context;

  /** Null for a figure that the ledger cannot hold exactly. */
  function inLedger(value: number | null): number | null {
    if (!value) return value;
    const text = toDecimalText(Math.abs(value), receipt.decimals);
    const parsed = parseAmount(text, { minorDigits, decimalMark: '.' });
    return parsed.ok ? Math.sign(value) * parsed.amountMinor : null;
  }

  const amountMinor = inLedger(total.value);
  const category = categoryOf(receipt, context);
  const isSure = {
    type: kind !== 'refund' && !receipt.hasMinusSign,
    amount: total.isSure && amountMinor !== null && !foreignCurrency,
    category: category.sure,
    date: date.isSure,
  };
  return {
    type: kind === 'purchase' ? 'expense' : 'income',
    amount: amountMinor === null ? null : toDecimalText(amountMinor, minorDigits),
    amountMinor,
    amountChoices: total.others
      .filter((value) => value > 0)
      .flatMap((value) => inLedger(value) ?? [])
      .slice(0, MAX_CHOICES),
    date: date.day,
    dateChoices: date.others.slice(0, MAX_CHOICES),
    category: category.name,
    note: receipt.shop,
    items: itemsOf(receipt)
      .slice(0, MAX_ITEMS)
      .map(({ name, value }) => ({
        name: name.slice(0, MAX_ITEM_NAME_LENGTH),
        amountMinor: inLedger(value),
      })),
    taxMinor: amountMinor === null ? null : inLedger(tax),
    paymentMethod: receipt.paymentMethod,
    foreignCurrency,
    unsure: (['type', 'amount', 'category', 'date'] as const).filter((field) => !isSure[field]),
  };
}
