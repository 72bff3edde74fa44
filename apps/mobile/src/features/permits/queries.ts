import { api, fallsBackOnCopy, opensFromCopyUntilWrite, route } from '../../api/index.ts';

const tags = ['permits', 'payments'] as const;
const changes = { invalidatesTags: ['permits', 'home', 'documents'] } as const;
/** A form is filled in once, from an answer that is fresh. */
const forForm = { keepUnusedDataFor: 0 };

export const {
  endpoints: { permits: permitList, permit: permitRecord },
  usePermitsQuery,
  usePermitQuery,
  usePermitOffersQuery,
  usePermitDraftQuery,
  useSaveDraftMutation,
  useDiscardDraftMutation,
  useSubmitPermitMutation,
  useCancelPermitMutation,
  useCopyPermitMutation,
  useSwitchVehicleMutation,
  useListVehicleMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    permits: build.query({
      ...route('GET /v1/permits'),
      ...opensFromCopyUntilWrite(),
      providesTags: tags,
    }),
    permit: build.query({
      ...route('GET /v1/permits/:id'),
      ...fallsBackOnCopy(),
      providesTags: tags,
    }),
    permitOffers: build.query({ ...route('GET /v1/permits/offers'), ...forForm }),
    permitDraft: build.query({ ...route('GET /v1/permits/:id'), ...forForm }),
    saveDraft: build.mutation({ ...route('PUT /v1/permits/:id'), ...changes }),
    discardDraft: build.mutation({ ...route('DELETE /v1/permits/:id'), ...changes }),
    submitPermit: build.mutation({ ...route('POST /v1/permits/:id/submit'), ...changes }),
    cancelPermit: build.mutation({ ...route('POST /v1/permits/:id/cancel'), ...changes }),
    copyPermit: build.mutation({ ...route('POST /v1/permits/:id/copy'), ...changes }),
    switchVehicle: build.mutation({ ...route('PUT /v1/permits/:id/vehicle'), ...changes }),
    listVehicle: build.mutation({ ...route('PATCH /v1/permits/:id/spare-vehicles'), ...changes }),
  }),
});
