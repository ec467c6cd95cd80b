import { createHash } from 'node:crypto';

/** What is stored in place of a token, or of anything else that only needs to be recognised. */
export const digest = (text: string) => createHash('sha256').update(text).digest('base64url');
