import { route } from '@city/client';
import type { StaffRole } from '@city/domain';
import { api } from '../../api/index.ts';

const tags = ['staff'] as const;

export const staffApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    me: build.query({ ...route('GET /v1/staff/me'), providesTags: ['me'] }),
    signOut: build.mutation({ ...route('POST /v1/staff/sign-out'), invalidatesTags: ['me'] }),
    members: build.query({ ...route('GET /v1/staff/members'), providesTags: tags }),
    addMember: build.mutation({ ...route('POST /v1/staff/members'), invalidatesTags: tags }),
  }),
});

export const { useMeQuery, useSignOutMutation, useMembersQuery, useAddMemberMutation } = staffApi;

/** Reads what `StaffGate` has fetched, without subscribing to it. */
export const useMe = () => staffApi.endpoints.me.useQueryState().data;

export const useHasRole = (role: StaffRole) => useMe()?.roles.includes(role) ?? false;
