import type { Tensor } from 'onnxruntime-node';
import { modelPath } from '../models';
import { loadRuntime, openSession } from '../onnx';
import { SAMPLE_RATE } from './audioDecoder';
import { outputOf } from './speechModel';

/** Silero judges 32 ms at a time, with the 4 ms before them. */
const FRAME = 512;
const LEAD = 64;
const LEAST_SPEECH_FRAMES = 4;
/** Kept on each side, since the detector is late for a soft "s" or "f". */
const MARGIN = 0.25 * SAMPLE_RATE;

/** Gives a function that trims samples to the speech in them, or to nothing. */
export async function loadSpeechDetector(modelsDir?: string) {
  const runtime = loadRuntime();
  const session = await openSession(modelPath('speech-detector.onnx', modelsDir), {
    intraOpNumThreads: 1,
  });
  const sr = new runtime.Tensor('int64', [SAMPLE_RATE], []);

  return async (samples: Float32Array): Promise<Float32Array | null> => {
    const speechFrames = [];
    let state: Tensor = new runtime.Tensor(new Float32Array(256), [2, 1, 128]);
    for (let start = LEAD; start + FRAME <= samples.length; start += FRAME) {
      const input = new runtime.Tensor(samples.slice(start - LEAD, start + FRAME), [
        1,
        LEAD + FRAME,
      ]);
      const outputs = await session.run({ input, state, sr });
      state = outputOf(outputs, 'stateN');
      if (Number(outputOf(outputs, 'output').data[0]) > 0.5) speechFrames.push(start);
    }
    if (speechFrames.length < LEAST_SPEECH_FRAMES) return null;
    const from = Math.max(0, Math.min(...speechFrames) - MARGIN);
    return samples.slice(from, Math.max(...speechFrames) + FRAME + MARGIN);
  };
}
