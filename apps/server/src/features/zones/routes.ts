import type { Context } from '../../platform/context.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { removeException, saveException } from './edit-exceptions.ts';
import { changeTariff, importUpload, retireZone } from './edit-zones.ts';
import { listExceptions } from './import-exceptions.ts';
import { listComingExceptions } from './read-tariffs.ts';
import { listZones, readZone, readZonesRevision } from './read-zones.ts';

export function routes(context: Context): Partial<Routes> {
  const { db } = context;
  const zonesAt = revisedJson(() => listZones(db));
  return {
    'GET /v1/zones': async () => zonesAt(await readZonesRevision(db)),
    'GET /v1/zones/:id': ({ params }) => readZone(db, params.id),

    'GET /v1/tariff-exceptions': () => listComingExceptions(db, context.clock.now()),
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
