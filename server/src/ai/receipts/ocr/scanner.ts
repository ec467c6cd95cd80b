import type { Image } from 'paddleocr';
import { joinPrints, legibilityOf, type Print } from '../print';
import { loadDetector } from './detector';
import { inked, openPhoto, resized } from './photo';
import { loadRecogniser } from './recogniser';
import { intoRows } from './rows';
import { type Models, straighten } from './straighten';

/** Below this, a run of print is a stain, a logo, or the back of the paper showing through. */
const LEGIBLE = 0.6;

interface Look {
  pixels: number;
  prepare(photo: Image): Image | Promise<Image>;
}

const widened = (photo: Image, by: number) =>
  resized(photo, Math.round(photo.width * by), photo.height);

/** Each way of looking makes its own mistakes, so a doubtful figure gets another. */
const LOOKS: Look[] = [
  { pixels: 700_000, prepare: (photo) => photo },
  { pixels: 900_000, prepare: (photo) => widened(photo, 1.3) },
  { pixels: 500_000, prepare: async (photo) => inked(await widened(photo, 1.15)) },
];

async function readRows(photo: Image, pixels: number, models: Models): Promise<Print[]> {
  const runs = [];
  for (const box of await models.detect(photo, pixels)) {
    runs.push(await models.recognise(photo, box));
  }
  return intoRows(runs.filter((run) => legibilityOf(run) >= LEGIBLE)).map(joinPrints);
}

export async function loadScanner(modelsDir?: string) {
  const models = {
    detect: await loadDetector(modelsDir),
    recognise: await loadRecogniser(modelsDir),
  };

  /** Yields the photo's rows of text, read afresh for as long as the caller asks again. */
  return async function* scan(bytes: Uint8Array): AsyncGenerator<Print[]> {
    const photo = await straighten(await openPhoto(bytes), models);
    if (!photo) return;
    for (const { pixels, prepare } of LOOKS) yield readRows(await prepare(photo), pixels, models);
  };
}
