const BATCH_SIZE = 2000;

/** Lets the screen draw before long work goes on. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve));

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
