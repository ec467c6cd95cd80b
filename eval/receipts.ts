import { readFile } from 'node:fs/promises';
import { receiptItemSchema, type ReceiptItem } from '@tillnote/core/records';
import { Refusal } from '@tillnote/core/refusal';
import { z } from 'zod';
import { loadReceiptReader } from '../server/src/ai/receipts/receiptReader';
import { type RunCase, type Verdict, verdictOf } from './kind';

const caseSchema = z.object({
  file: z.string(),
  expect: z
    .object({
      amountMinor: z.int().nullable(),
      date: z.string().nullish(),
      items: z.array(receiptItemSchema.pick({ amountMinor: true })).nullish(),
    })
    .optional(),
});

type Priced = Pick<ReceiptItem, 'amountMinor'>;

/** Items are compared by their amounts, in any order, since labels spell names loosely. */
const amountsOf = (items: Priced[]) =>
  items
    .map(({ amountMinor }) => amountMinor ?? 0)
    .sort((a, b) => a - b)
    .join(' ') || null;

function blankIfRefused(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  return { amountMinor: null, date: null, items: [], refused: error.message };
}

export async function load(): Promise<RunCase> {
  const read = await loadReceiptReader();

  return async ({ fields, context, resolve }) => {
    const { file, expect } = caseSchema.parse(fields);
    const result = await read(await readFile(resolve(file)), context).catch(blankIfRefused);

    const verdicts: Record<string, Verdict> = {};
    const details: string[] = [];
    function score<Value>(measure: string, given: Value | null, expected: Value | null) {
      verdicts[measure] = verdictOf(given, expected);
      if (given !== expected) details.push(`${measure}: expected ${expected}, got ${given}`);
    }
    if (expect) score('total', result.amountMinor, expect.amountMinor);
    if (expect?.date) score('date', result.date, expect.date);
    if (expect?.items?.length) score('item list', amountsOf(result.items), amountsOf(expect.items));
    return { label: file, line: result, verdicts, detail: details.join('; ') };
  };
}
