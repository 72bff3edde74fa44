import { route } from '@city/client';
import { api } from '../../api/index.ts';

const tags = ['payments'] as const;

export const {
  usePaymentSearchQuery,
  useOverduePaymentsQuery,
  useReconciliationQuery,
  useRefundMutation,
} = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    paymentSearch: build.query({ ...route('GET /v1/staff/payments'), providesTags: tags }),
    overduePayments: build.query(route('GET /v1/staff/payments/overdue')),
    reconciliation: build.query(route('GET /v1/staff/payments/reconciliation')),
    refund: build.mutation({
      ...route('POST /v1/staff/payments/:id/refund'),
      invalidatesTags: tags,
    }),
  }),
});
