import type { BuiltInName } from '@tillnote/core/categories';
import { setCategoryTaxRate } from './categories';
import { readCategoryBook } from './categoryBook';
import type { Writer } from './database';
import { editLedger, ledgerToChange } from './ledgers';

// These are no sale of anything, so the usual rate would invent tax on them.
const UNTAXED: readonly (string | null)[] = [
  'Wages',
  'Tips',
  'Tax and licences',
] satisfies BuiltInName[];

/** Null turns sales tax off. Entries keep the tax that they were saved with. */
export async function setLedgerTaxRate(tx: Writer, ledgerId: string, taxRate: number | null) {
  const wasOff = (await ledgerToChange(tx, ledgerId, 'manageLedger')).taxRate === null;
  await editLedger(tx, ledgerId, { taxRate });
  if (!wasOff) return;
  for (const category of (await readCategoryBook(tx, ledgerId)).live) {
    if (category.taxRate === null && UNTAXED.includes(category.builtInName)) {
      await setCategoryTaxRate(tx, category, 0);
    }
  }
}
