import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { isMainThread } from 'node:worker_threads';
import type * as Runtime from 'onnxruntime-node';

const THREADS = Math.min(2, availableParallelism());

/**
 * The only way in to ONNX Runtime, which reports to its makers unless told not to before it loads.
 * A worker thread's environment is only a copy, so a thread could not tell it.
 */
export function loadRuntime(): typeof Runtime {
  if (!isMainThread)
    throw new Error('The models must run in a process of their own, not a thread.');
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return createRequire(import.meta.url)('onnxruntime-node');
}

export function openSession(path: string, options: Runtime.InferenceSession.SessionOptions = {}) {
  return loadRuntime().InferenceSession.create(path, {
    intraOpNumThreads: THREADS,
    interOpNumThreads: 1,
    // An arena never gives back what the largest input took.
    enableCpuMemArena: false,
    enableMemPattern: false,
    logSeverityLevel: 3,
    extra: {
      session: {
        // Spinning threads would take the cores from sync between runs.
        intra_op: { allow_spinning: '0' },
        // Unpacks quantised constants once, instead of in every run.
        disable_quant_qdq: '1',
      },
    },
    ...options,
  });
}
