import { route } from '@city/client';
import { api } from '../../api/index.ts';

const reads = { providesTags: ['zones'] } as const;
const changes = { invalidatesTags: ['zones'] } as const;

export const {
  useZonesQuery,
  useChangeTariffMutation,
  useRetireZoneMutation,
  useHolidaysQuery,
  useSaveHolidayMutation,
  useRemoveHolidayMutation,
} = api.enhanceEndpoints({ addTagTypes: ['zones'] }).injectEndpoints({
  endpoints: (build) => ({
    zones: build.query({ ...route('GET /v1/zones'), ...reads }),
    changeTariff: build.mutation({ ...route('PUT /v1/staff/zones/:id/tariff'), ...changes }),
    retireZone: build.mutation({ ...route('DELETE /v1/staff/zones/:id'), ...changes }),
    holidays: build.query({ ...route('GET /v1/staff/tariff-exceptions'), ...reads }),
    saveHoliday: build.mutation({ ...route('PUT /v1/staff/tariff-exceptions/:id'), ...changes }),
    removeHoliday: build.mutation({
      ...route('DELETE /v1/staff/tariff-exceptions/:id'),
      ...changes,
    }),
  }),
});
