import { useEffect } from 'react';
import { useAppDispatch } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { fetchFile, useDocumentsQuery } from './queries.ts';
import { isOutdated, placeOf } from './stored-files.ts';

/** After each reading of the list, stores every PDF in it, so that it opens with no signal. */
export function useDocumentsAhead(): void {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const { data, fulfilledTimeStamp } = useDocumentsQuery();

  useEffect(() => {
    if (!data || !fulfilledTimeStamp) return undefined;
    const stop = new AbortController();

    const store = async () => {
      const folders = await files.folders();
      // One at a time, to leave a weak connection to what the user is doing.
      for (const document of data.documents) {
        if (stop.signal.aborted) return;
        if (folders.includes(placeOf(document).folder)) continue;
        const fetching = dispatch(fetchFile(document));
        await fetching;
        fetching.unsubscribe();
      }
      const outdated = folders.filter((folder) => isOutdated(folder, data.documents));
      await Promise.all(outdated.map((folder) => files.remove(folder)));
    };

    // What is missed is tried again at the next reading, and when it is opened.
    store().catch(() => {});
    return () => stop.abort();
  }, [data, fulfilledTimeStamp, dispatch, files]);
}
