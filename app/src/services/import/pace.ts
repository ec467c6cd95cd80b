/** Work goes on for this long before the screen gets its turn. */
const SLICE_MS = 40;
const BATCH_SIZE = 500;

export const READING_STAGES = ['table', 'rows', 'entries', 'ids', 'repeats', 'payees'] as const;

type Stage = (typeof READING_STAGES)[number] | 'saving';

export interface Watcher {
  /** From 0 to 1 over the whole job. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
}

export type Pace = ReturnType<typeof pacer>;

/** Cuts a long job into slices, so that the screen keeps responding and can show how far it is. */
export function pacer(
  stages: readonly Stage[] = READING_STAGES,
  { onProgress, signal }: Watcher = {},
) {
  let sliceStart = performance.now();
  let reached = 0;
  const isDue = () => performance.now() - sliceStart > SLICE_MS;

  async function rest(stage: Stage, share: number): Promise<void> {
    if (!isDue()) return;
    // A stage may go over its rows more than once.
    reached = Math.max(reached, (stages.indexOf(stage) + share) / stages.length);
    onProgress?.(reached);
    await new Promise<void>((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new Error('Cancelled');
    sliceStart = performance.now();
  }

  return {
    rest,
    async each<Item>(stage: Stage, items: Item[], work: (item: Item) => unknown) {
      let done = 0;
      for (const item of items) {
        work(item);
        done++;
        if (isDue()) await rest(stage, done / items.length);
      }
    },
    async inBatches<Item>(stage: Stage, items: Item[], work: (batch: Item[]) => Promise<void>) {
      for (let start = 0; start < items.length; start += BATCH_SIZE) {
        await rest(stage, start / items.length);
        await work(items.slice(start, start + BATCH_SIZE));
      }
    },
  };
}
