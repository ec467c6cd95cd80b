import { join } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { packageFolder } from '../../models';

const FONT_FILE = join(
  packageFolder('@expo-google-fonts/inter'),
  '400Regular/Inter_400Regular.ttf',
);
const WIDTH = 640;
const MARGIN = 40;
const ROW_HEIGHT = 40;

/** Its total is 19.80, and its date 21 May 2026. */
const SAMPLE_RECEIPT = `
  Harbour Wholesale
  14 Quay Street
  21 May 2026 09:41
  Beans  20.00
  Subtotal  20.00
  Discount  2.00
  Tax  1.80
  Total  19.80
  Cash  50.00
  Change  30.20
  Thank you`;

async function drawRow(row: string, index: number): Promise<OverlayOptions[]> {
  const columns = row.trim().split(/ {2,}/).filter(Boolean);
  const overlays = [];
  for (const [column, words] of columns.entries()) {
    const text = words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const { data, info } = await sharp({
      text: { text, font: 'Inter 26', fontfile: FONT_FILE, rgba: true },
    })
      .png()
      .toBuffer({ resolveWithObject: true });
    const across = columns.length > 1 ? column / (columns.length - 1) : 0.5;
    const left = MARGIN + Math.round(across * (WIDTH - 2 * MARGIN - info.width));
    overlays.push({ input: data, left, top: MARGIN + index * ROW_HEIGHT });
  }
  return overlays;
}

/** A JPEG of a till receipt, a row for each line of the text. Two spaces separate its columns. */
export async function drawReceipt(text = SAMPLE_RECEIPT): Promise<Buffer> {
  const rows = text.trim().split('\n');
  const overlays = [];
  for (const [index, row] of rows.entries()) overlays.push(...(await drawRow(row, index)));
  const height = 2 * MARGIN + rows.length * ROW_HEIGHT;
  return sharp({ create: { width: WIDTH, height, channels: 3, background: '#f7f5f0' } })
    .composite(overlays)
    .jpeg()
    .toBuffer();
}
