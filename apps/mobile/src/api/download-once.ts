import type { Device, FilePlace } from '../device/index.ts';

/** The address of a file on this device, which is downloaded first if it is not there. */
export async function downloadOnce(
  { files }: Device,
  place: FilePlace,
  download: () => Promise<Uint8Array<ArrayBuffer>>,
): Promise<string> {
  const kept = await files.open(place);
  if (kept) return kept.uri;
  await files.write(place, await download());
  const stored = await files.open(place);
  if (!stored) throw new Error(`${place.name} was not stored`);
  return stored.uri;
}
