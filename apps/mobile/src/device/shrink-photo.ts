import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Enough to read a plate across a street. */
const MAX_SIDE_PIXELS = 2048;

/** Resolves to the address of an upright JPEG, and rejects what this platform cannot decode. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
  });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })
      .finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
  }
}
