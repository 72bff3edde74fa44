import type { Context } from '../../platform/context.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { importUpload, removeLocation } from './edit-locations.ts';
import { listLocations, selectRevision } from './read-locations.ts';

export function routes(context: Context): Partial<Routes> {
  const { db } = context;
  const locationsAt = revisedJson(() => listLocations(db));
  return {
    'GET /v1/locations': async () =>
      locationsAt((await selectRevision(db).executeTakeFirstOrThrow()).revision),
    'POST /v1/staff/locations/import': ({ staffId, upload, query }) =>
      importUpload(context, staffId, upload.bytes, query),
    'DELETE /v1/staff/locations/:id': ({ staffId, params }) =>
      removeLocation(context, staffId, params.id),
  };
}
