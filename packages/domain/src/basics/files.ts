export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Above the 50 and 64 megapixels of phones' full-resolution modes. */
export const MAX_IMAGE_MEGAPIXELS = 70;

/** Enough to read a plate across a street. */
export const PHOTO_SIDE_PIXELS = 2048;

/** A phone's screen is this wide, and a long screenshot that is made narrower cannot be read. */
const LEGIBLE_PIXELS = 1080;
/** The most that every browser draws. */
const LONGEST_PIXELS = 16_384;

/** The long side to shrink a picture of this shape to: the usual one, or more if it is narrow. */
export function longSideFor(
  { width, height }: { width: number; height: number },
  usualPixels: number,
): number {
  const legible = Math.round(LEGIBLE_PIXELS * Math.max(width / height, height / width));
  return Math.min(LONGEST_PIXELS, Math.max(usualPixels, legible));
}
