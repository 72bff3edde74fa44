import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['payments'] as const;

export const paymentsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    paymentSearch: build.query({ ...route('GET /v1/staff/payments'), providesTags: tags }),
    overduePayments: build.query(route('GET /v1/staff/payments/overdue')),
    reconciliation: build.query({
      ...route('GET /v1/staff/payments/reconciliation'),
      providesTags: tags,
    }),
    refundsInDoubt: build.query({ ...route('GET /v1/staff/refunds/in-doubt'), providesTags: tags }),
    failedCaptures: build.query({ ...route('GET /v1/staff/captures/failed'), providesTags: tags }),
    resolveCapture: build.mutation({
      ...route('POST /v1/staff/captures/:id/resolve'),
      invalidatesTags: tags,
    }),
    resendRefund: build.mutation({
      ...route('POST /v1/staff/refunds/:id/resend'),
      invalidatesTags: tags,
    }),
    refund: build.mutation({
      ...route('POST /v1/staff/payments/:id/refund'),
      invalidatesTags: tags,
    }),
  }),
});

export const {
  usePaymentSearchQuery,
  useOverduePaymentsQuery,
  useReconciliationQuery,
  useRefundMutation,
  useRefundsInDoubtQuery,
  useResendRefundMutation,
  useFailedCapturesQuery,
  useResolveCaptureMutation,
} = paymentsApi;
