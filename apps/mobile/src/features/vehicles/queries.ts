import type { Dashboard } from '@city/contract';
import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['vehicles', 'home'] as const;

export const {
  useVehiclesQuery,
  useVehicleOffersQuery,
  useAddVehicleMutation,
  useUpdateVehicleMutation,
  useRemoveVehicleMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    vehicles: build.query({
      ...route('GET /v1/vehicles'),
      ...fallsBackOnCopy({ dashboard: (home: Dashboard) => home.vehicles }),
      // A renewal moves the expiry.
      providesTags: ['vehicles', 'payments'],
    }),
    vehicleOffers: build.query({ ...route('GET /v1/vehicles/offers'), providesTags: ['vehicles'] }),
    addVehicle: build.mutation({ ...route('POST /v1/vehicles'), invalidatesTags: tags }),
    updateVehicle: build.mutation({ ...route('PATCH /v1/vehicles/:id'), invalidatesTags: tags }),
    removeVehicle: build.mutation({ ...route('DELETE /v1/vehicles/:id'), invalidatesTags: tags }),
  }),
});
