import { ZodError } from 'zod';

/** Something that the product declines to do. The message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}

const OUT_OF_SPACE = /disk is full|ENOSPC|no space left|out of space|QuotaExceeded/i;

function isOutOfSpace(error: unknown): boolean {
  if (typeof error !== 'object' || !error) return false;
  // A failed query's own message quotes the user's text, so only its cause is read.
  return 'cause' in error && error.cause
    ? isOutOfSpace(error.cause)
    : OUT_OF_SPACE.test(`${error}`);
}

/** A sentence for the user, whatever was thrown. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  return isOutOfSpace(error)
    ? 'This device is out of storage. Free some space and try again; what you saved is safe.'
    : 'Something went wrong. What you saved is safe; please try again.';
}
