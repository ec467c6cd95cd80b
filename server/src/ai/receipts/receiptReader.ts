import { Refusal } from '@tillnote/core/refusal';
import type { AiContext } from '@tillnote/core/wire/ai';
import type { ReceiptResult } from '@tillnote/core/wire/receipt';
import { draftOf } from './draft';
import { loadScanner } from './ocr/scanner';
import type { Print } from './print';
import { type Receipt, understand } from './reasoning/receipt';

const NO_RECEIPT = 'No receipt could be read in that photo. Try again closer up, in good light.';

/** Loads the models once. The reader refuses a bad file, and a picture that is no receipt. */
export async function loadReceiptReader(modelsDir?: string) {
  const scan = await loadScanner(modelsDir);

  return async (image: Uint8Array, context: AiContext): Promise<ReceiptResult> => {
    const looks: Print[][] = [];
    let receipt: Receipt | undefined;
    for await (const rows of scan(image)) {
      looks.push(rows);
      receipt = understand(looks, context);
      if (receipt.total.isSure && receipt.date.isClear) break;
    }
    if (!receipt?.hasPrices) throw new Refusal(NO_RECEIPT);
    return draftOf(receipt, context);
  };
}
