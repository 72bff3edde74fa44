import { api, fallsBackOnCopy, route } from '../../api/index.ts';
import { useFollowRenewal } from '../renewals/index.ts';

export const licenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    licence: build.query({
      ...route('GET /v1/licence'),
      ...fallsBackOnCopy(),
      providesTags: ['payments'],
    }),
    renewal: build.query({ ...route('GET /v1/licence/renewals/:id'), ...fallsBackOnCopy() }),
  }),
});

export const { useLicenceQuery } = licenceApi;

export function useRenewal(id: string) {
  const query = licenceApi.useRenewalQuery({ params: { id } });
  useFollowRenewal(query);
  return query;
}
