import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import { openAttachment } from '../cases/index.ts';
import { catchUpWithFines } from './advance-fines.ts';
import type { FinesContext } from './context.ts';
import { closeDispute, takeDispute } from './disputes/decide-dispute.ts';
import { openDispute, openPhoto } from './disputes/open-dispute.ts';
import { listNearbySessions, submitDispute } from './disputes/submit-dispute.ts';
import { fetchJob } from './fetch-changes.ts';
import { findCopyTime } from './fine-copies.ts';
import { listFines, readFine } from './read-fines.ts';
import { sendPhoto } from './send-photo.ts';

export function routes(context: FinesContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/fines': async ({ userId }) => {
      const isFresh = await catchUpWithFines(context, userId);
      const savedAt = isFresh ? null : await findCopyTime(db, userId);
      if (!isFresh && !savedAt) throw new Refusal('registryUnavailable');
      return { fines: await listFines(db, userId), savedAt };
    },
    'GET /v1/fines/:id/photo': async ({ userId, params: { id } }) =>
      sendPhoto(context, await readFine(db, { userId, id })),
    'GET /v1/fines/:id/sessions': async ({ userId, params: { id } }) =>
      listNearbySessions(db, userId, await readFine(db, { userId, id })),
    'POST /v1/fines/:id/dispute': ({ userId, params: { id }, body }) =>
      submitDispute(context, { userId, id }, body),
    'POST /v1/fines/webhook': () => fetchJob.enqueue(db, 'soon', {}),

    'GET /v1/staff/disputes/:id': ({ staffId, params: { id } }) =>
      openDispute(context, { id, staffId }),
    'GET /v1/staff/disputes/:id/photo': ({ staffId, params: { id } }) =>
      openPhoto(context, { id, staffId }),
    'GET /v1/staff/disputes/:id/files/:fileId': ({ staffId, params }) =>
      openAttachment(context, 'dispute', { ...params, staffId }),
    'POST /v1/staff/disputes/:id/take': ({ staffId, params: { id }, body }) =>
      takeDispute(context, { ...body, id, staffId }),
    'POST /v1/staff/disputes/:id/close': ({ staffId, params: { id }, body }) =>
      closeDispute(context, { ...body, id, staffId }),
  };
}
