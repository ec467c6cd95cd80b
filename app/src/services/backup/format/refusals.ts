import { Refusal } from '@tillnote/core/refusal';
import { FORMAT } from './manifest';

export const damagedBackup = () =>
  new Refusal('This backup is damaged, so nothing was restored. Try another one.');

export function refuseNewerFormat(format: number): void {
  if (format <= FORMAT) return;
  throw new Refusal('This backup was made by a newer Tillnote. Update the app, then try again.');
}

/** Whatever goes wrong in making sense of a backup's bytes means that they are damaged. */
export async function orDamaged<T>(decode: () => T | Promise<T>): Promise<T> {
  try {
    return await decode();
  } catch (error) {
    throw error instanceof Refusal ? error : damagedBackup();
  }
}
