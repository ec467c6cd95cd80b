import { Refusal } from '@tillnote/core/refusal';
import { emailSchema } from '@tillnote/core/wire/account';

export function parseEmail(address: string): string {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Refusal(`"${address}" is not an email address.`);
  return email;
}
