import { ALL_TIME } from '@tillnote/core/days';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { fileInMemory } from '../../archive/testing/files';
import { exportBooks } from '../exportBooks';

/** Exports, and opens the ZIP with another library than the one that wrote it. */
export async function exported(runtime, request, watcher?) {
  const file = fileInMemory();
  const result = await exportBooks(runtime, file.start, { range: ALL_TIME, ...request }, watcher);
  const files = unzipSync(file.bytes());
  const text = (name) => Buffer.from(files[name]).toString();
  const rows = (name) => Papa.parse(text(name), { header: true, skipEmptyLines: true }).data;
  return { ...result, files, text, rows };
}

/** The rows of records.csv, as objects by column name. */
export const exportedRecords = async (runtime, ledgerId, range = ALL_TIME) =>
  (await exported(runtime, { ledgerId, range })).rows('records.csv');
