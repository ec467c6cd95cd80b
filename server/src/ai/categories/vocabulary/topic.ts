import { listOf } from '../phrases';

/** The words that point to a built-in category, as comma-separated lists. Plurals are implied. */
export interface Topic {
  /** They settle it whatever else is said: the repair of a fridge is not equipment. */
  names?: string;
  /** What is bought or sold, and who from. */
  things?: string;
  /** They count only where nothing clearer is said. */
  hints?: string;
}

/** Each of the first words before each of the second: "gas, water" and "bill, rates" make four. */
export const pairsOf = (firsts: string, seconds: string) =>
  listOf(firsts)
    .flatMap((first) => listOf(seconds).map((second) => `${first} ${second}`))
    .join();
