import type { Context } from '../../platform/context.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { removeLocation, uploadLocations } from './edit-locations.ts';
import type { LocationParts } from './parts.ts';
import { listLocations, selectRevision } from './read-locations.ts';

export function routes(context: Context & LocationParts): Partial<Routes> {
  const { db } = context;
  const locationsAt = revisedJson(() => listLocations(db));
  return {
    'GET /v1/locations': async () =>
      locationsAt((await selectRevision(db).executeTakeFirstOrThrow()).revision),
    'POST /v1/staff/locations/import': (request) => uploadLocations(context, request),
    'DELETE /v1/staff/locations/:id': (request) => removeLocation(context, request),
  };
}
