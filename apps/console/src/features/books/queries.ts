import { route } from '@city/client';
import { booksFileName } from '@city/domain';
import { api, download } from '../../api/index.ts';

export const booksApi = api.injectEndpoints({
  endpoints: (build) => ({
    statement: build.query(route('GET /v1/staff/statements/:month')),
    exportInvoices: build.mutation(
      download('GET /v1/staff/statements/:month/invoices', ({ params }) =>
        booksFileName('invoices', params.month),
      ),
    ),
    exportCreditNotes: build.mutation(
      download('GET /v1/staff/statements/:month/credit-notes', ({ params }) =>
        booksFileName('credit-notes', params.month),
      ),
    ),
  }),
});

export const { useStatementQuery, useExportInvoicesMutation, useExportCreditNotesMutation } =
  booksApi;
