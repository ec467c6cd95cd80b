import { Refusal } from '@tillnote/core/refusal';
import type { Routes } from '../../navigation/routes';
import { heldCapture, type Capture } from '../../services/capture/capture';
import { todayOn, type Runtime } from '../../services/runtime';
import { findEntry } from '../../storage/entries';
import type { Entry } from '../../storage/schema';
import { readDestination, type Destination } from './destination.model';
import { blankForm, formOfEntry, formsOfCapture, type EntryForm } from './form.model';

/** How things stood when the editor opened. */
export interface Opening {
  destination: Destination;
  forms: [EntryForm, ...EntryForm[]];
  original: Entry | null;
  capture: Capture | null;
}

export async function readOpening(runtime: Runtime, params: Routes['Editor']): Promise<Opening> {
  const { ledgerId, entryId: id, captureId } = params;
  const destination = await readDestination(runtime, ledgerId);
  if (id) {
    const original = await runtime.database.read((db) => findEntry(db, { ledgerId, id }));
    if (!original) throw new Refusal('That entry is no longer on this device.');
    return { destination, original, capture: null, forms: [formOfEntry(original, destination)] };
  }
  const today = todayOn(runtime);
  const capture = heldCapture(captureId);
  const [first = blankForm(today), ...rest] = capture
    ? formsOfCapture(capture, destination, today)
    : [];
  return { destination, capture, original: null, forms: [first, ...rest] };
}
