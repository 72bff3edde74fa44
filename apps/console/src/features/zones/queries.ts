import { route } from '@city/client';
import { zoneSignFileName } from '@city/domain';
import { api, download, remembered, store } from '../../api/index.ts';

const tags = ['zones'] as const;

export const zonesApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    zones: build.query({ ...remembered('GET /v1/zones'), providesTags: tags }),
    tariffs: build.query({ ...route('GET /v1/tariffs'), providesTags: tags }),
    calendar: build.query({ ...route('GET /v1/staff/tariff-exceptions'), providesTags: tags }),
    printSign: build.mutation(
      download('GET /v1/staff/zones/:id/sign', ({ params }) => zoneSignFileName(params.id)),
    ),
  }),
});

export const { useZonesQuery, useTariffsQuery, useCalendarQuery, usePrintSignMutation } = zonesApi;

export const prefetchZones = () => store.dispatch(zonesApi.util.prefetch('zones', undefined));
