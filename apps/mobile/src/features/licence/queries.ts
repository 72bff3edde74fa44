import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['licence', 'payments'] as const;

export const licenceApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    licence: build.query({ ...route('GET /v1/licence'), ...fallsBackOnCopy(), providesTags: tags }),
    renewal: build.query({ ...route('GET /v1/licence/renewals/:id'), ...fallsBackOnCopy() }),
  }),
});

export const { useLicenceQuery, useRenewalQuery } = licenceApi;

export const licenceChanged = () => licenceApi.util.invalidateTags([...tags]);
