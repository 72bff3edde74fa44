import type { Context, Feature } from '../../platform/feature.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import { importUpload, removeLocation } from './edit-locations.ts';
import { listLocations, selectRevision } from './read-locations.ts';

export function locationsFeature(context: Context): Feature {
  const { db } = context;
  const locationsAt = revisedJson(() => listLocations(db));
  return {
    routes: {
      'GET /v1/locations': async () =>
        locationsAt((await selectRevision(db).executeTakeFirstOrThrow()).revision),
      'POST /v1/staff/locations/import': ({ staffId, upload, query }) =>
        importUpload(context, staffId, upload.bytes, query),
      'DELETE /v1/staff/locations/:id': ({ staffId, params }) =>
        removeLocation(context, staffId, params.id),
    },
  };
}
