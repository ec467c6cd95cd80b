import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { nullIfMissing } from './nullIfMissing';

/** Copies the finished files that `to` lacks. Unlike `fs.cp`, it carries on when one vanishes. */
export async function copyNewMedia(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const entry of (await readdir(from, { withFileTypes: true }).catch(nullIfMissing)) ?? []) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.name.startsWith('.')) continue;
    if (entry.isDirectory()) await copyNewMedia(source, target);
    else if (!existsSync(target)) await copyFile(source, target).catch(nullIfMissing);
  }
}
