import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AiWorker } from '../server/src/ai/readerPool';

/** With these, Node runs TypeScript from any working folder. */
const TSX_OPTIONS = ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];

export const AI_WORKER_FROM_SOURCE: AiWorker = {
  file: fileURLToPath(new URL('../server/src/ai/worker.ts', import.meta.url)),
  nodeOptions: TSX_OPTIONS,
};
