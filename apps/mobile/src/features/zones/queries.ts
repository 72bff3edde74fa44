import { api, route } from '../../api/index.ts';

export const { useZonesQuery, useZoneQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    zones: build.query(route('GET /v1/zones')),
    zone: build.query(route('GET /v1/zones/:id')),
  }),
});
