import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['locations'] as const;

export const { useLocationsQuery } = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    locations: build.query({ ...route('GET /v1/locations'), providesTags: tags }),
  }),
});
