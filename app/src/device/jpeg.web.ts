// expo-image-manipulator draws the original at full size, which is past Safari's limit on a canvas.
export async function writeJpeg(uri: string, maxWidth: number, quality: number): Promise<string> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const width = Math.min(image.width, maxWidth);
  const height = Math.ceil((image.height * width) / image.width);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare.');

  // A see-through background would otherwise turn black, like the print on it.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
