import { api, fallsBackOnCopy, route } from '../../api/index.ts';
import { useFollowRenewal } from '../renewals/index.ts';

const registrationApi = api.injectEndpoints({
  endpoints: (build) => ({
    registration: build.query({
      ...route('GET /v1/vehicles/:id/registration'),
      ...fallsBackOnCopy(),
      providesTags: ['payments'],
    }),
    registrationRenewal: build.query({
      ...route('GET /v1/registration/renewals/:id'),
      ...fallsBackOnCopy(),
    }),
  }),
});

export const { useRegistrationQuery } = registrationApi;

export function useRenewal(id: string) {
  const query = registrationApi.useRegistrationRenewalQuery({ params: { id } });
  useFollowRenewal(query);
  return query;
}
