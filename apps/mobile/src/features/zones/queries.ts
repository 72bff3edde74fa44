import {
  api,
  fallsBackOnCopy,
  keptUntilChanged,
  opensFromCopy,
  route,
  task,
  type Services,
} from '../../api/index.ts';

async function readFix({ device }: Services) {
  const reading = await device.position.readIfAllowed();
  return reading.status === 'found' ? { ...reading, takenAtMs: Date.now() - reading.ageMs } : null;
}

export const { useZonesQuery, useZoneQuery, useTariffExceptionsQuery, useFixQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      zones: build.query(keptUntilChanged('GET /v1/zones')),
      zone: build.query({ ...route('GET /v1/zones/:id'), ...fallsBackOnCopy() }),
      tariffExceptions: build.query({ ...route('GET /v1/tariff-exceptions'), ...opensFromCopy() }),
      // A query, so that the next screen has Home's fix at once.
      fix: build.query(task(readFix)),
    }),
  });
