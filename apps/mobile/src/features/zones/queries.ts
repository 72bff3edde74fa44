import type { Zone } from '@city/contract';
import {
  api,
  fallsBackOnCopy,
  keptUntilChanged,
  route,
  rowOf,
  task,
  type Services,
} from '../../api/index.ts';

async function readFix({ device }: Services) {
  const reading = await device.position.readIfAllowed();
  return reading.status === 'found' ? { ...reading, takenAtMs: Date.now() - reading.ageMs } : null;
}

const tags = ['prices'] as const;

const zonesApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    zones: build.query({ ...keptUntilChanged('GET /v1/zones'), providesTags: tags }),
    zone: build.query({
      ...route('GET /v1/zones/:id'),
      ...fallsBackOnCopy({ zones: rowOf((zones: Zone[]) => zones) }),
      providesTags: tags,
    }),
    tariffs: build.query({ ...keptUntilChanged('GET /v1/tariffs'), providesTags: tags }),
    // A query, so that the next screen has Home's fix at once.
    fix: build.query(task(readFix)),
  }),
});

export const { useZonesQuery, useZoneQuery, useTariffsQuery, useFixQuery } = zonesApi;
export const outdatePrices = () => zonesApi.util.invalidateTags([...tags]);
