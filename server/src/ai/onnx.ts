import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { isMainThread } from 'node:worker_threads';
import type * as Runtime from 'onnxruntime-node';

const THREADS = Math.min(2, availableParallelism());

/**
 * ONNX Runtime reports to its makers unless this is in the process's environment. A worker's
 * environment is only a copy, so the main thread calls this before it starts one.
 */
export function turnOffTelemetry(): void {
  if (isMainThread) process.env.ORT_DISABLE_TELEMETRY = '1';
  if (process.env.ORT_DISABLE_TELEMETRY !== '1') {
    throw new Error('Call turnOffTelemetry() on the main thread before starting a worker.');
  }
}

/** The only way in to ONNX Runtime: a static import would load it with telemetry on. */
export function loadRuntime(): typeof Runtime {
  turnOffTelemetry();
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
