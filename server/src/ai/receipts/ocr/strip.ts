import type { Image } from 'paddleocr';
import { cornersOf, type TextBox } from './boxes';

const HEIGHT = 48;
const MAX_WIDTH = 1600;
/** The model learned on padded strips, and loses a last digit more often without. */
const PADDING = 16;
const CONTRAST = 1.8;
/** Stretching fainter marks than this would make print out of the paper's grain. */
const LEAST_RANGE = 40;

function rangeOf({ data }: Image) {
  let [darkest, lightest] = [255, 0];
  for (const shade of data) {
    darkest = Math.min(darkest, shade);
    lightest = Math.max(lightest, shade);
  }
  return { middle: (darkest + lightest) >> 1, range: Math.max(lightest - darkest, LEAST_RANGE) };
}

/** One run of print as the model takes it: level, of a set height, and at full contrast. */
export function stripOf(photo: Image, box: TextBox) {
  const cut = photo.cropRotated(cornersOf({ ...box, width: Math.max(box.width, box.height) }));
  const width = Math.min(Math.round((HEIGHT * cut.width) / cut.height), MAX_WIDTH);
  const strip = cut.resize({ width, height: HEIGHT });
  const { middle, range } = rangeOf(strip);
  const scale = CONTRAST / range;
  const values = strip.padding({ right: PADDING, color: [middle, middle, middle] }).tensor({
    mean_values: [middle, middle, middle],
    norm_values: [scale, scale, scale],
    channel_order: 'bgr',
  });
  return { values, shape: [1, 3, HEIGHT, width + PADDING] };
}
