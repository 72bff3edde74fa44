import type { Routes } from '../../platform/http/routes.ts';
import { openAttachment } from '../cases/index.ts';
import { cancelPermit } from './cancel-permit.ts';
import { listVehicle, switchVehicle } from './change-vehicles.ts';
import type { PermitsContext } from './context.ts';
import { approvePermit, rejectPermit, takePermit } from './decide-permit.ts';
import { copyPermit, discardDraft, saveDraft } from './applying/drafts.ts';
import { checkWithRegistry } from './applying/eligibility.ts';
import { listOffers } from './applying/list-offers.ts';
import { openApplication } from './open-application.ts';
import type { PermitParts } from './parts.ts';
import { listPermits, readPermit } from './read-permits.ts';
import { listDueRenewals } from './renewals.ts';
import { submitFreePermit } from './applying/submit-permit.ts';

export function routes(context: PermitsContext & PermitParts): Partial<Routes> {
  const { db, clock } = context;
  return {
    'GET /v1/permits': ({ userId }) => listPermits(db, userId, clock.now()),
    'GET /v1/permits/offers': ({ userId, query }) => listOffers(context, userId, query.draftType),
    'GET /v1/permits/:id': ({ userId, params: { id } }) =>
      readPermit(db, { userId, id }, clock.now()),
    'PUT /v1/permits/:id': ({ userId, params: { id }, body }) =>
      saveDraft(context, { userId, id }, body),
    'DELETE /v1/permits/:id': ({ userId, params: { id } }) => discardDraft(context, { userId, id }),
    'POST /v1/permits/:id/submit': ({ userId, params: { id }, query }) =>
      submitFreePermit(context, { userId, id, shown: query.shown }),
    'POST /v1/permits/:id/cancel': ({ userId, params: { id }, body }) =>
      cancelPermit(context, { userId, id }, body.status),
    'POST /v1/permits/:id/copy': ({ userId, params: { id } }) =>
      copyPermit(context, { userId, id }),

    'PUT /v1/permits/:id/vehicle': ({ userId, params: { id }, body }) =>
      switchVehicle(context, { userId, id }, body.vehicleId),
    'PATCH /v1/permits/:id/spare-vehicles': ({ userId, params: { id }, body }) =>
      listVehicle(context, { userId, id }, body),
    'GET /v1/staff/permits/renewals': () => listDueRenewals(db),
    'GET /v1/staff/permits/:id': ({ staffId, params: { id } }) =>
      openApplication(context, { id, staffId }),
    'GET /v1/staff/permits/:id/registry': ({ params }) => checkWithRegistry(context, params.id),
    'GET /v1/staff/permits/:id/documents/:fileId': ({ staffId, params }) =>
      openAttachment(context, 'permit', { ...params, staffId }),
    'POST /v1/staff/permits/:id/take': ({ staffId, params: { id }, body }) =>
      takePermit(context, { ...body, id, staffId }),
    'POST /v1/staff/permits/:id/approve': ({ staffId, params: { id }, body }) =>
      approvePermit(context, { ...body, id, staffId }),
    'POST /v1/staff/permits/:id/reject': ({ staffId, params: { id }, body }) =>
      rejectPermit(context, { ...body, id, staffId }),
  };
}
