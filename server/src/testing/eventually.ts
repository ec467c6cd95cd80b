import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../durations';

/** Repeats a check until it stops throwing. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const deadline = Date.now() + 30 * SECOND;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
