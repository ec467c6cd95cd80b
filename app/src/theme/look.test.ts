import { lookFrom, TONES, wash } from './look';
import { PALETTES } from './palettes';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Layers of colour, the lowest first, as one. */
const flatten = (layers) =>
  layers
    .map(channels)
    .reduce((under, over) => under.map((value, i) => value + (over[i] - value) * over[3]));

function luminance(rgb) {
  const [red, green, blue] = rgb.map((c) =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
  const levels = [luminance(channels(ink)) + 0.05, luminance(flatten(ground)) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.values(PALETTES))('all text in $name meets WCAG AA on every ground', (palette) => {
  const look = lookFrom(palette);
  const pairs = TONES.flatMap((tone) =>
    [
      [look.page],
      [look.card],
      [look.raised],
      [look.page, wash(look, tone)],
      [look.card, wash(look, tone)],
    ].flatMap((ground) => [tone, 'muted', 'accent'].map((ink) => ({ ink, ground }))),
  ).concat({ ink: 'onAccent', ground: [look.accentFill] });

  expect(pairs.filter(({ ink, ground }) => contrast(look[ink], ground) < 4.5)).toEqual([]);
});
