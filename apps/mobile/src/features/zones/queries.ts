import type { Fix } from '@city/domain';
import { api, fallsBackOnCopy, keptUntilChanged, route, type Services } from '../../api/index.ts';

export const { useZonesQuery, useZoneQuery, useFixQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    zones: build.query(keptUntilChanged('GET /v1/zones')),
    zone: build.query({ ...route('GET /v1/zones/:id'), ...fallsBackOnCopy }),
    // A query, so that the next screen has Home's fix at once.
    fix: build.query<(Fix & { takenAtMs: number }) | null, void>({
      async queryFn(_, { extra }) {
        const reading = await (extra as Services).device.position.readIfAllowed();
        if (reading.status !== 'found') return { data: null };
        return { data: { ...reading, takenAtMs: Date.now() - reading.ageMs } };
      },
    }),
  }),
});
