import { daySchema } from '@tillnote/core/days';
import { Refusal } from '@tillnote/core/refusal';
import { openDatabase } from '../db/openDatabase';
import { DAY } from '../durations';
import { grantPro } from '../pro/entitlements';
import type { Settings } from '../settings';
import { parseEmail } from './parseEmail';

/** Pro lasts until `lastDay` has ended in UTC. Returns what to tell the operator. */
export async function grant(settings: Settings, address: string, lastDay: string) {
  const email = parseEmail(address);
  if (!daySchema.safeParse(lastDay).success) {
    throw new Refusal(`"${lastDay}" is not a date such as 2030-12-31.`);
  }
  const expiresAt = Math.max(0, Date.parse(lastDay) + DAY);
  const { db } = await openDatabase(settings);
  await grantPro(db, email, expiresAt).finally(() => db.destroy());
  return expiresAt > Date.now()
    ? `${email} has Pro until the end of ${lastDay} (UTC).`
    : `${lastDay} has passed, so ${email} has no grant of Pro now.`;
}
