import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const WAV = { sampleRate: 24, byteRate: 28, dataSize: 40, headerSize: 44 };
const JPEG_FRAME = { marker: Buffer.from('ffc0', 'hex'), height: 5, width: 7 };

export function spoken(sentence: string, folder: string): Buffer {
  const file = join(folder, 'clip.wav');
  execFileSync('flite', ['-voice', 'rms', '-t', sentence, '-o', file]);
  return readFileSync(file);
}

/** At 500 samples a second, an hour slips under the limit on size. */
export function anHourLong(wav: Buffer): Buffer {
  const hour = Buffer.alloc(WAV.headerSize + 3600 * 1000, wav);
  hour.writeUInt32LE(500, WAV.sampleRate);
  hour.writeUInt32LE(1000, WAV.byteRate);
  hour.writeUInt32LE(hour.length - WAV.headerSize, WAV.dataSize);
  return hour;
}

/** A few kilobytes that ask for 3.6 billion pixels. */
export async function hugeInPixels(photo: Buffer): Promise<Buffer> {
  const jpeg = await sharp(photo).jpeg().toBuffer();
  const frame = jpeg.indexOf(JPEG_FRAME.marker);
  jpeg.writeUInt16BE(60_000, frame + JPEG_FRAME.height);
  jpeg.writeUInt16BE(60_000, frame + JPEG_FRAME.width);
  return jpeg;
}
