import { longSideFor, PHOTO_SIDE_PIXELS } from '@city/domain';

/** Resolves to an upright JPEG, and rejects what this browser cannot decode. */
export async function shrinkPhoto(uri: string): Promise<Blob> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const { width, height } = image;
  const scale = Math.min(1, longSideFor(image, PHOTO_SIDE_PIXELS) / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // Or what is transparent would turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
}
