import type { StoredFile } from '@city/contract';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { asFailure, useAppDispatch, type Failure } from '../../api/index.ts';
import { useDevice, type PickedFile } from '../../device/index.ts';
import { uploadFile } from './upload-file.ts';

export interface Upload {
  id: string;
  file: PickedFile;
  fraction: number;
  failure?: Failure;
  stopper: AbortController;
}

const TOO_LARGE: Failure = { code: 'fileTooLarge', params: { maxMegabytes: MAX_FILE_MEGABYTES } };

/** Files on their way to the server. Each leaves `pending` when `onStored` is told of it. */
export function useUploads(onStored: (file: StoredFile) => void) {
  const dispatch = useAppDispatch();
  const { pickers } = useDevice();
  const [pending, setPending] = useState<Upload[]>([]);
  // An upload outlasts many renders, and must report to the form as it is by then.
  const report = useRef(onStored);
  useEffect(() => {
    report.current = onStored;
  });

  const update = (id: string, changes: Partial<Upload>) =>
    setPending((all) =>
      all.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  const forget = (id: string) => setPending((all) => all.filter((upload) => upload.id !== id));

  async function send({ id, file, stopper: { signal } }: Upload): Promise<void> {
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) return update(id, { failure: TOO_LARGE });
    update(id, { failure: undefined, fraction: 0 });
    try {
      report.current(
        await dispatch(
          uploadFile(id, file, { signal, onProgress: (fraction) => update(id, { fraction }) }),
        ),
      );
      forget(id);
    } catch (error) {
      update(id, { failure: asFailure(error) });
    }
  }

  /** One after another, so that they keep their order and a weak signal finishes one at a time. */
  async function add(files: PickedFile[]): Promise<void> {
    const uploads = files.map((file) => ({
      id: randomUUID(),
      file,
      fraction: 0,
      stopper: new AbortController(),
    }));
    setPending((all) => [...all, ...uploads]);
    for (const upload of uploads) await send(upload);
  }

  const addRecovered = useEffectEvent(add);
  useEffect(() => void pickers.recover().then((files) => addRecovered(files)), [pickers]);

  const discard = ({ id, stopper }: Upload) => {
    stopper.abort();
    forget(id);
  };
  return { pending, add, retry: send, discard };
}

export type Uploads = ReturnType<typeof useUploads>;

/** For a form that keeps its files only while it is open. */
export function useAttachments() {
  const [files, setFiles] = useState<StoredFile[]>([]);
  const uploads = useUploads((file) => setFiles((earlier) => [...earlier, file]));
  return {
    files,
    uploads,
    onRemove: (file: StoredFile) => setFiles(files.filter((other) => other !== file)),
  };
}
