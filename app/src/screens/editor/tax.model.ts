import { parseAmount } from '@tillnote/core/money/parse';
import { defaultTax } from '@tillnote/core/money/tax';
import { categoryOf, type Destination } from './destination.model';
import type { EntryForm } from './form.model';

/** Tax that was saved stays in view, even if the ledger's rate is now off. */
export const hasTaxField = (form: EntryForm, { ledger }: Destination) =>
  ledger.taxRate !== null || !!form.savedTax;

/** The tax inside the form's amount at today's rate. */
export function taxAtRate(form: EntryForm, destination: Destination): number | null {
  const amount = parseAmount(form.amount, destination.money);
  if (!amount.ok) return null;
  return defaultTax(amount.amountMinor, destination.ledger, categoryOf(form, destination));
}

/** The tax while none is typed. An entry saved at another rate than today's keeps its own. */
export function followingTax(form: EntryForm, destination: Destination): number | null {
  const amount = parseAmount(form.amount, destination.money);
  if (!form.savedTax || !amount.ok) return taxAtRate(form, destination);

  const { taxMinor, amountMinor, category } = form.savedTax;
  return taxMinor === defaultTax(amountMinor, destination.ledger, category)
    ? taxAtRate(form, destination)
    : Math.round(amount.amountMinor * (taxMinor / amountMinor));
}
