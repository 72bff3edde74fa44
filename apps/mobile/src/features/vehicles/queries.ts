import type { Dashboard } from '@city/contract';
import { api, fallsBackOnCopy, route } from '../../api/index.ts';

const tags = ['vehicles', 'home'] as const;

const readsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    vehicles: build.query({
      ...route('GET /v1/vehicles'),
      ...fallsBackOnCopy({ dashboard: (home: Dashboard) => home.vehicles }),
      // A renewal moves the expiry.
      providesTags: ['vehicles', 'payments'],
    }),
    vehicleOffers: build.query({ ...route('GET /v1/vehicles/offers'), providesTags: ['vehicles'] }),
  }),
});

export const {
  useVehiclesQuery,
  useVehicleOffersQuery,
  useAddVehicleMutation,
  useUpdateVehicleMutation,
  useRemoveVehicleMutation,
} = readsApi.injectEndpoints({
  endpoints: (build) => ({
    addVehicle: build.mutation({
      ...route('POST /v1/vehicles'),
      invalidatesTags: tags,
      // Until the list is read again, a screen about the new vehicle would say that it is gone.
      async onQueryStarted(_input, { dispatch, queryFulfilled }) {
        const added = (await queryFulfilled.catch(() => undefined))?.data;
        if (!added) return;
        dispatch(
          readsApi.util.updateQueryData('vehicles', undefined, (list) => {
            if (!list.some(({ id }) => id === added.id)) list.push(added);
          }),
        );
      },
    }),
    updateVehicle: build.mutation({ ...route('PATCH /v1/vehicles/:id'), invalidatesTags: tags }),
    removeVehicle: build.mutation({ ...route('DELETE /v1/vehicles/:id'), invalidatesTags: tags }),
  }),
});
