import type { Context, Feature } from '../../platform/feature.ts';
import { revisedJson } from '../../platform/http/raw-replies.ts';
import { listZones, readZone, readZonesRevision } from './read-zones.ts';

export function zonesFeature({ db }: Context): Feature {
  const zonesAt = revisedJson(() => listZones(db));
  return {
    routes: {
      'GET /v1/zones': async () => zonesAt(await readZonesRevision(db)),
      'GET /v1/zones/:id': ({ params }) => readZone(db, params.id),
    },
  };
}
