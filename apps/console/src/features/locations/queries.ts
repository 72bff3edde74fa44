import { route } from '@city/client';
import { api, REMEMBERED, store } from '../../api/index.ts';

const tags = ['locations'] as const;

const locationsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    locations: build.query({ ...route('GET /v1/locations'), ...REMEMBERED, providesTags: tags }),
  }),
});

export const { useLocationsQuery } = locationsApi;

export const prefetchLocations = () =>
  store.dispatch(locationsApi.util.prefetch('locations', undefined));
