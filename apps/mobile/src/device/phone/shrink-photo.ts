import { longSideFor, PHOTO_SIDE_PIXELS } from '@city/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A JPEG would turn what is transparent black. The server puts it on white. */
const formatFor = (uri: string) =>
  /\.(png|webp|gif)$/i.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;

/** Resolves to the address of an upright picture, and rejects what this phone cannot decode. */
export async function shrinkPhoto(uri: string, side = PHOTO_SIDE_PIXELS): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync().finally(() => context.release());
  try {
    // Its shape is known only once it has been decoded.
    const wantedSide = longSideFor(image, PHOTO_SIDE_PIXELS);
    if (side === PHOTO_SIDE_PIXELS && wantedSide > side) return await shrinkPhoto(uri, wantedSide);
    return (await image.saveAsync({ format: formatFor(uri), compress: 0.7 })).uri;
  } finally {
    image.release();
  }
}
