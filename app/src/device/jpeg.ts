import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Writes an upright JPEG no wider than `maxWidth`, without the original's metadata. */
export async function writeJpeg(uri: string, maxWidth: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Only a rendered image has been turned upright, and so knows which side is its width.
  let image = await context.renderAsync();
  try {
    if (image.width > maxWidth) {
      const original = image;
      image = await context.resize({ width: maxWidth }).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    image.release();
    context.release();
  }
}
