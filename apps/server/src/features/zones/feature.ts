import type { Context, Feature } from '../../platform/feature.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import { listZones, readZone, readZonesRevision } from './read-zones.ts';
import { staffRoutes } from './staff-routes.ts';

export function zonesFeature(context: Context): Feature {
  const { db } = context;
  const zonesAt = revisedJson(() => listZones(db));
  return {
    routes: {
      ...staffRoutes(context),
      'GET /v1/zones': async () => zonesAt(await readZonesRevision(db)),
      'GET /v1/zones/:id': ({ params }) => readZone(db, params.id),
    },
  };
}
