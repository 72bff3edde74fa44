import { api, remembered, store } from '../../api/index.ts';

const tags = ['locations'] as const;

const locationsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    locations: build.query({ ...remembered('GET /v1/locations'), providesTags: tags }),
  }),
});

export const { useLocationsQuery } = locationsApi;

export const prefetchLocations = () =>
  store.dispatch(locationsApi.util.prefetch('locations', undefined));
