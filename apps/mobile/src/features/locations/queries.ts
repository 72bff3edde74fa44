import { api, keptUntilChanged, task, type Services } from '../../api/index.ts';

const readPosition = ({ device: { position } }: Services, { mayAsk }: { mayAsk: boolean }) =>
  mayAsk ? position.read() : position.readIfAllowed();

export const { useLocationsQuery, usePositionQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    locations: build.query(keptUntilChanged('GET /v1/locations')),
    // A query, so that it is read again on coming back from the phone's settings.
    position: build.query({ ...task(readPosition), keepUnusedDataFor: 0 }),
  }),
});

export const useLocationsAhead = () => useLocationsQuery(undefined, { refetchOnFocus: false });
