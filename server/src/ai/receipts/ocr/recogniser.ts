import { readFile } from 'node:fs/promises';
import type { Image } from 'paddleocr';
import { modelPath } from '../../models';
import { loadRuntime, openSession } from '../../onnx';
import type { Print } from '../print';
import { cornersOf, type TextBox } from './boxes';

const LINE_HEIGHT = 48;
const LINE_WIDTH = { least: 32, most: 1600 };
/** The model learned on Chinese, which has no spaces, so it is shy of them. */
const FAINTEST_SPACE = 0.05;

export type Recogniser = (photo: Image, box: TextBox) => Promise<TextBox & Print>;

function indexOfLargest(values: Float32Array): number {
  let [best, largest] = [0, 0];
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value > largest) [best, largest] = [index, value];
  }
  return best;
}

/**
 * The model gives each thin slice of the line a chance for every character, or for none. The
 * library's decoder keeps only their average, which hides the one doubtful digit in a total.
 */
function decode(chances: Float32Array, alphabet: string[]): Print {
  const characters: { text: string; certainty: number }[] = [];
  let previous = 0;
  for (let start = 0; start < chances.length; start += alphabet.length) {
    const slice = chances.subarray(start, start + alphabet.length);
    const best = indexOfLargest(slice);
    const [text = '', certainty = 0] = [alphabet[best], slice[best]];
    const last = characters.at(-1);
    if (text === ' ' || (!text && (slice.at(-1) ?? 0) > FAINTEST_SPACE)) {
      if (last && last.text !== ' ') characters.push({ text: ' ', certainty: 1 });
    } else if (text && last && best === previous) {
      last.certainty = Math.max(last.certainty, certainty);
    } else if (text) {
      characters.push({ text, certainty });
    }
    previous = best;
  }
  return {
    text: characters.map(({ text }) => text).join(''),
    certainties: characters.flatMap(({ text, certainty }) => text.split('').map(() => certainty)),
  };
}

export async function loadRecogniser(modelsDir?: string): Promise<Recogniser> {
  const { Tensor } = await loadRuntime();
  const session = await openSession(modelPath('text-recogniser.onnx', modelsDir));
  const dictionary = await readFile(modelPath('text-dictionary.txt', modelsDir), 'utf8');
  const alphabet = ['', ...dictionary.replace(/\r?\n$/, '').split(/\r?\n/), ' '];

  return async (photo, box) => {
    const line = photo.cropRotated(cornersOf({ ...box, width: Math.max(box.width, box.height) }));
    const natural = Math.round((LINE_HEIGHT * line.width) / line.height);
    const width = Math.min(Math.max(natural, LINE_WIDTH.least), LINE_WIDTH.most);
    const pixels = line.resize({ width, height: LINE_HEIGHT }).tensor({
      mean_values: [127.5, 127.5, 127.5],
      norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
      channel_order: 'bgr',
    });
    const [input = ''] = session.inputNames;
    const outputs = await session.run({ [input]: new Tensor(pixels, [1, 3, LINE_HEIGHT, width]) });
    const [output] = Object.values(outputs);
    if (!(output?.data instanceof Float32Array) || output.dims[2] !== alphabet.length) {
      throw new Error('text-dictionary.txt does not belong to text-recogniser.onnx.');
    }
    return { ...box, ...decode(output.data, alphabet) };
  };
}
