import { useState } from 'react';
import { useDevice, type Device, type FilePlace } from '../device/index.ts';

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

/** A copy that cannot be shown is dropped and fetched again. If that one cannot either, it is the file itself. */
export function useUnreadableCopy(place: FilePlace, fetchAgain: () => unknown) {
  const { files } = useDevice();
  const [failures, setFailures] = useState(0);
  const replace = async () => {
    if (failures === 0) {
      await files.remove(place.folder);
      fetchAgain();
    }
    setFailures(failures + 1);
  };
  return { isUnreadable: failures > 1, onError: () => void replace() };
}
