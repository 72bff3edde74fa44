import type { StoredFile } from '@city/contract';
import { MINUTE_MS } from '@city/domain';
import type { Thunk } from '../../api/index.ts';
import type { PickedFile } from '../../device/index.ts';

/** Twenty megabytes on a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** The same id stores the file once, however often it is sent. */
export const uploadFile =
  (
    id: string,
    file: PickedFile,
    options: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
  ): Thunk<StoredFile> =>
  (_dispatch, _getState, { client }) => {
    const data = new FormData();
    file.appendTo(data);
    return client.call(
      'PUT /v1/files/:id',
      { params: { id } },
      {
        data,
        headers: { 'content-type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        signal: options.signal,
        onUploadProgress: ({ progress = 0 }) => options.onProgress?.(progress),
      },
    );
  };
