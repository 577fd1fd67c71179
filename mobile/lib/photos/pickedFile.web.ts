import { boundedSize, JPEG_QUALITY } from './photoSize';

/** Drawn on a canvas: expo-image-manipulator's web build resizes in JavaScript, for seconds. */
export async function reencode(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const { width, height } = boundedSize(image);
  const canvas = new OffscreenCanvas(width, height);
  // JPEG has no transparency, and would turn it black.
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}

export const discardPickedPhoto = (uri: string): void => URL.revokeObjectURL(uri);
