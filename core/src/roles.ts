import { z } from 'zod';

export const roleSchema = z.enum(['owner', 'full', 'entry_only']);
export type Role = z.infer<typeof roleSchema>;

/** Who may do what in a ledger. The server enforces this table and the app draws from it. */
const ALLOWED = {
  record: ['owner', 'full', 'entry_only'],
  seeOthersEntries: ['owner', 'full'],
  editOthersEntries: ['owner', 'full'],
  seeTotals: ['owner', 'full'],
  ask: ['owner', 'full'],
  closeDay: ['owner', 'full'],
  seeRepeats: ['owner', 'full'],
  manageRepeats: ['owner'],
  manageLedger: ['owner'],
  seeHistory: ['owner'],
  share: ['owner'],
  export: ['owner'],
  import: ['owner'],
  backUp: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Ability = keyof typeof ALLOWED;

export const can = (role: Role, ability: Ability) => ALLOWED[ability].some((each) => each === role);

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  full: 'Full access',
  entry_only: 'Entry only',
};

export const READ_ONLY_REASON = 'This ledger is read-only until its owner renews Pro.';
