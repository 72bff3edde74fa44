import { api, keptUntilChanged, type Services } from '../../api/index.ts';
import type { PositionReading } from '../../device/index.ts';

export const { useLocationsQuery, usePositionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    locations: build.query(keptUntilChanged('GET /v1/locations')),
    // A query, so that it is read again on coming back from the phone's settings.
    position: build.query<PositionReading, { mayAsk: boolean }>({
      async queryFn({ mayAsk }, { extra }) {
        const { position } = (extra as Services).device;
        return { data: await (mayAsk ? position.read() : position.readIfAllowed()) };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});
