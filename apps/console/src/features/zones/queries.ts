import { route } from '@city/client';
import type { OutputOf } from '@city/contract';
import { api } from '../../api/index.ts';

const IMPORT = 'POST /v1/staff/zones/import';
export type ImportOutcome = OutputOf<typeof IMPORT>;

const reads = { providesTags: ['zones'] } as const;
const changes = { invalidatesTags: ['zones'] } as const;

const upload = (isDryRun: boolean) => (file: File) => {
  const body = new FormData();
  body.append('file', file);
  return { route: IMPORT, input: { query: { isDryRun }, body } } as const;
};

export const {
  useZonesQuery,
  usePreviewImportMutation,
  useImportZonesMutation,
  useChangeTariffMutation,
  useRetireZoneMutation,
  useHolidaysQuery,
  useSaveHolidayMutation,
  useRemoveHolidayMutation,
} = api.enhanceEndpoints({ addTagTypes: ['zones'] }).injectEndpoints({
  endpoints: (build) => ({
    zones: build.query({ ...route('GET /v1/zones'), ...reads }),
    previewImport: build.mutation<ImportOutcome, File>({ query: upload(true) }),
    importZones: build.mutation<ImportOutcome, File>({ query: upload(false), ...changes }),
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
