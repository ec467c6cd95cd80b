import { books } from './001-books';

/** A released migration is never edited: add the next one. */
export const MIGRATIONS: readonly string[] = [books];
