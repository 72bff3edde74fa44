import { asFailure, type Failure, type Thunk } from '../../api/index.ts';
import { photoPlace, uploadFile } from '../files/index.ts';
import { amendReport, dropReport, selectQueue, type WithOutbox } from './outbox.ts';
import { CHANGED_TAGS, reportsApi } from './queries.ts';
import { isRefused, recordOf, type QueuedReport } from './unsent-report.ts';

/** Every request carries an id that was made on the phone, so any part can be repeated. */
const sendReport =
  (report: QueuedReport, signal: AbortSignal): Thunk<void, WithOutbox> =>
  async (dispatch, _, { client, device }) => {
    const { id, content } = report;
    const { photoIds } = report.answers;
    const { seenAt, plate } = content;
    const body = { ...content, photoIds, seenAt: seenAt ?? undefined, plate: plate ?? undefined };

    async function deliver(uploadedIds: string[]) {
      for (const photoId of photoIds.filter((photo) => !uploadedIds.includes(photo))) {
        const file = await device.files.open(
          photoPlace({ id: photoId, folder: recordOf(report).key }),
        );
        // The server may have it all the same, and says so if it does not.
        if (!file) continue;
        await dispatch(uploadFile(photoId, file, { signal }));
        uploadedIds = [...uploadedIds, photoId];
        await dispatch(amendReport(id, { uploadedIds }));
      }
      await dispatch(amendReport(id, { wasSent: true }));
      return client.call('PUT /v1/reports/:id', { params: { id }, body }, { signal });
    }

    const received = await deliver(report.uploadedIds).catch((error: unknown) => {
      // The server sweeps an upload that has waited for a day.
      if (asFailure(error).code === 'fileMissing') return deliver([]);
      throw error;
    });
    const entry = { endpointName: 'report', arg: { params: { id } }, value: received } as const;
    dispatch(reportsApi.util.upsertQueryEntries([entry]));
    dispatch(reportsApi.util.invalidateTags([...CHANGED_TAGS]));
    await dispatch(dropReport(report));
  };

/** The usual words for an unsupported file suggest a PDF, which a report does not take. */
function reasonFor(error: unknown): Failure {
  const failure = asFailure(error);
  return failure.code === 'unsupportedFile' ? { code: 'notAPhoto', params: undefined } : failure;
}

/** Tries the waiting reports in turn, until one is either received or refused. */
export const sendNext =
  (signal: AbortSignal): Thunk<void, WithOutbox> =>
  async (dispatch, getState) => {
    for (const report of selectQueue(getState()).filter((queued) => !isRefused(queued))) {
      const failure = await dispatch(sendReport(report, signal)).then(() => undefined, reasonFor);
      if (!failure || signal.aborted) return;
      await dispatch(amendReport(report.id, { failure }));
      if (isRefused({ ...report, failure })) return;
    }
  };
