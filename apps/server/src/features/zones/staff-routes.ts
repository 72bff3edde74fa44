import type { Context, Feature } from '../../platform/feature.ts';
import { removeException, saveException } from './edit-exceptions.ts';
import { changeTariff, importUpload, retireZone } from './edit-zones.ts';
import { listExceptions } from './import-exceptions.ts';

export function staffRoutes(context: Context): Feature['routes'] {
  return {
    'POST /v1/staff/zones/import': ({ staffId, upload, query }) =>
      importUpload(context, staffId, upload.bytes, query.isDryRun),
    'PUT /v1/staff/zones/:id/tariff': ({ staffId, params, body }) =>
      changeTariff(context, staffId, params.id, body),
    'DELETE /v1/staff/zones/:id': ({ staffId, params }) => retireZone(context, staffId, params.id),
    'GET /v1/staff/tariff-exceptions': () => listExceptions(context.db),
    'PUT /v1/staff/tariff-exceptions/:id': ({ staffId, params, body }) =>
      saveException(context, staffId, { ...body, id: params.id }),
    'DELETE /v1/staff/tariff-exceptions/:id': ({ staffId, params }) =>
      removeException(context, staffId, params.id),
  };
}
