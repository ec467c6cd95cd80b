import type { Image } from 'paddleocr';
import type { Region } from 'sharp';
import { joinPrints, legibilityOf } from '../print';
import { cornersOf, median, printDirection, type TextBox } from './boxes';
import type { Detector } from './detector';
import { cropped, turned } from './photo';
import type { Recogniser } from './recogniser';

/** A quick glance is enough unless the print is small, when its lines run together. */
const GLANCE_PIXELS = { quick: 250_000, close: 800_000 };
const TOLERATED_TILT_DEGREES = 3;
const SAMPLED_LINES = 4;
const LEGIBILITY = { doubtful: 0.8, plain: 0.93 };

interface Models {
  detect: Detector;
  recognise: Recogniser;
}

/** The part of the photo that has print, with room for lines that a glance misses. */
function printedRegion(photo: Image, boxes: TextBox[]): Region {
  const corners = boxes.flatMap(cornersOf);
  const lineHeight = median(boxes.map(({ width, height }) => Math.min(width, height)));
  const margin = Math.min(4 * lineHeight, Math.max(photo.width, photo.height) / 6);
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

/** Cuts out the printed part of the photo, and finds the direction in which it reads. */
async function glance(photo: Image, pixels: number, models: Models) {
  const boxes = await models.detect(photo, pixels);
  if (boxes.length === 0) return null;

  const degrees = printDirection(boxes);
  const forwards = await legibility(photo, boxes, degrees, models);
  const backwards =
    forwards < LEGIBILITY.plain ? await legibility(photo, boxes, degrees + 180, models) : 0;
  return {
    printed: await cropped(photo, printedRegion(photo, boxes)),
    degrees: backwards > forwards ? degrees + 180 : degrees,
    isLegible: Math.max(forwards, backwards) > LEGIBILITY.doubtful,
  };
}

/** The printed part of the photo, level and the right way up; null when nothing is printed. */
export async function straighten(photo: Image, models: Models): Promise<Image | null> {
  const quick = await glance(photo, GLANCE_PIXELS.quick, models);
  const seen = quick?.isLegible ? quick : await glance(photo, GLANCE_PIXELS.close, models);
  if (!seen) return null;

  // A quarter turn moves pixels without blurring them, so it is preferred when near enough.
  const squared = Math.round(seen.degrees / 90) * 90;
  const isNearlySquare = Math.abs(seen.degrees - squared) <= TOLERATED_TILT_DEGREES;
  return turned(seen.printed, -(isNearlySquare ? squared : seen.degrees));
}
