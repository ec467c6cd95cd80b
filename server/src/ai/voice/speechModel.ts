import type { InferenceSession, Tensor } from 'onnxruntime-node';
import { modelPath } from '../models';
import { loadRuntime, openSession } from '../onnx';

/** A token added to one of the rows of the step before. */
export interface Step {
  row: number;
  token: number;
}

/** Takes the steps as rows, and gives for each row the logits of the token that follows. */
export type Predict = (steps: Step[]) => Promise<(row: number) => Float32Array>;

type Tensors = Record<string, Tensor>;

export function outputOf(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) throw new Error(`The speech weights have no output named ${name}.`);
  return tensor;
}

function rowOf({ data, dims: [rows = 1] }: Tensor, row: number): Float32Array {
  const size = data.length / rows;
  return (data as Float32Array).subarray(row * size, (row + 1) * size);
}

/** Gives a function that runs Moonshine's encoder on speech and returns its decoder. */
export async function loadSpeechModel(modelsDir?: string) {
  const { Tensor } = loadRuntime();
  const encoder = await openSession(modelPath('speech-encoder.onnx', modelsDir));
  // The decoder's steps are too small to gain from a second thread.
  const decoder = await openSession(modelPath('speech-decoder.onnx', modelsDir), {
    intraOpNumThreads: 1,
  });

  // The decoder keeps its attention to the sound, and to its own text so far, in these inputs.
  const emptyCache: Tensors = {};
  for (const input of decoder.inputMetadata) {
    if (!input.isTensor || !input.name.startsWith('past_key_values')) continue;
    const [, heads, , width] = input.shape.map(Number);
    emptyCache[input.name] = new Tensor('float32', [], [1, heads ?? 0, 0, width ?? 0]);
  }

  function rowsOf(tensor: Tensor, steps: Step[]): Tensor {
    const size = rowOf(tensor, 0).length;
    const data = new Float32Array(size * steps.length);
    steps.forEach(({ row }, index) => data.set(rowOf(tensor, row), index * size));
    return new Tensor(data, [steps.length, ...tensor.dims.slice(1)]);
  }

  return async (samples: Float32Array): Promise<Predict> => {
    const encoded = await encoder.run({ input_values: new Tensor(samples, [1, samples.length]) });
    const cache = { ...emptyCache };
    const textNames = Object.keys(cache).filter((name) => name.includes('.decoder.'));
    let hasBegun = false;

    return async (steps) => {
      for (const name of textNames) cache[name] = rowsOf(outputOf(cache, name), steps);
      const tokens = BigInt64Array.from(steps, ({ token }) => BigInt(token));
      const outputs = await decoder.run({
        ...cache,
        input_ids: new Tensor(tokens, [steps.length, 1]),
        encoder_hidden_states: outputOf(encoded, 'last_hidden_state'),
        use_cache_branch: new Tensor([hasBegun]),
      });
      // The sound's part is worked out in the first step, and all rows share it.
      for (const name of hasBegun ? textNames : Object.keys(cache)) {
        cache[name] = outputOf(outputs, name.replace('past_key_values', 'present'));
      }
      hasBegun = true;
      return (row) => rowOf(outputOf(outputs, 'logits'), row);
    };
  };
}
