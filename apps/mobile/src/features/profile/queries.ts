import { api, route } from '../../api/index.ts';

export const { useProfileQuery, useUpdateProfileMutation } = api
  .enhanceEndpoints({ addTagTypes: ['profile'] })
  .injectEndpoints({
    endpoints: (build) => ({
      profile: build.query({ ...route('GET /v1/profile'), providesTags: ['profile'] }),
      updateProfile: build.mutation({
        ...route('PATCH /v1/profile'),
        invalidatesTags: ['profile'],
      }),
    }),
  });
