import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['zones'] as const;

export const { useZonesQuery, useTariffsQuery, useCalendarQuery } = api
  .enhanceEndpoints({ addTagTypes: tags })
  .injectEndpoints({
    endpoints: (build) => ({
      zones: build.query({ ...route('GET /v1/zones'), providesTags: tags }),
      tariffs: build.query({ ...route('GET /v1/tariffs'), providesTags: tags }),
      calendar: build.query({ ...route('GET /v1/staff/tariff-exceptions'), providesTags: tags }),
    }),
  });
