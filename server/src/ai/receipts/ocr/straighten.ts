import type { Image } from 'paddleocr';
import type { Region } from 'sharp';
import { joinPrints, legibilityOf } from '../print';
import { cornersOf, median, printDirection, type TextBox } from './boxes';
import type { Detector } from './detector';
import { cropped, turned } from './photo';
import type { Recogniser } from './recogniser';

const GLANCE_PIXELS = 300_000;
const TOLERATED_TILT_DEGREES = 3;
const SAMPLED_LINES = 4;
const PLAINLY_LEGIBLE = 0.93;

export interface Models {
  detect: Detector;
  recognise: Recogniser;
}

/** The part of the photo that has print, with room for lines that a glance misses. */
function printedRegion(photo: Image, boxes: TextBox[]): Region {
  const corners = boxes.flatMap(cornersOf);
  const margin = 4 * median(boxes.map(({ width, height }) => Math.min(width, height)));
  const span = (values: number[], limit: number) => {
    const start = Math.max(0, Math.floor(Math.min(...values) - margin));
    return [start, Math.min(limit, Math.ceil(Math.max(...values) + margin)) - start] as const;
  };
  const [left, width] = span(
    corners.map(({ x }) => x),
    photo.width,
  );
  const [top, height] = span(
    corners.map(({ y }) => y),
    photo.height,
  );
  return { left, top, width, height };
}

/** The same box, described as running as near as it can to the given direction. */
function runningAlong(box: TextBox, degrees: number): TextBox {
  const quarters = Math.round(degrees / 90 - box.angle / (Math.PI / 2));
  const angle = box.angle + (quarters * Math.PI) / 2;
  return quarters % 2 ? { ...box, angle, width: box.height, height: box.width } : { ...box, angle };
}

/** How well a few middling lines read in the given direction. */
async function legibility(photo: Image, boxes: TextBox[], degrees: number, { recognise }: Models) {
  const unusualness = ({ width, height }: TextBox) => Math.abs(width / height - 7);
  const sample = boxes
    .map((box) => runningAlong(box, degrees))
    .sort((a, b) => unusualness(a) - unusualness(b))
    .slice(0, SAMPLED_LINES);
  const prints = [];
  for (const box of sample) prints.push(await recognise(photo, box));
  return legibilityOf(joinPrints(prints));
}

/** The printed part of the photo, level and the right way up; null when nothing is printed. */
export async function straighten(photo: Image, models: Models): Promise<Image | null> {
  const boxes = await models.detect(photo, GLANCE_PIXELS);
  if (boxes.length === 0) return null;

  const direction = printDirection(boxes);
  const forwards = await legibility(photo, boxes, direction, models);
  const isUpsideDown =
    forwards < PLAINLY_LEGIBLE &&
    (await legibility(photo, boxes, direction + 180, models)) > forwards;
  const degrees = direction + (isUpsideDown ? 180 : 0);

  // A quarter turn moves pixels without blurring them, so it is preferred when near enough.
  const squared = Math.round(degrees / 90) * 90;
  const turn = Math.abs(degrees - squared) <= TOLERATED_TILT_DEGREES ? squared : degrees;
  return turned(await cropped(photo, printedRegion(photo, boxes)), -turn);
}
