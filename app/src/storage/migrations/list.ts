import { books } from './001-books';
import { sharing } from './002-sharing';

/** A released migration is never edited: add the next one. */
export const MIGRATIONS: readonly string[] = [books, sharing];
