import type { DocumentSummary } from '@city/contract';
import { api, downloadOnce, opensFromCopy, route, task, type Services } from '../../api/index.ts';
import { placeOf } from './stored-files.ts';

const tags = ['documents', 'payments'] as const;

/** Each revision has a place of its own. */
function findPdf({ client, device }: Services, document: DocumentSummary, signal: AbortSignal) {
  const params = { kind: document.kind, id: document.id };
  return downloadOnce(device, placeOf(document), () =>
    client.download('GET /v1/documents/:kind/:id/pdf', { params }, { type: 'pdf', signal }),
  );
}

async function sharePdf(services: Services, document: DocumentSummary, signal: AbortSignal) {
  await findPdf(services, document, signal);
  await services.device.files.share(placeOf(document), 'application/pdf');
}

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    documents: build.query({
      ...route('GET /v1/documents'),
      ...opensFromCopy(),
      providesTags: tags,
    }),
    document: build.query({
      ...route('GET /v1/documents/:kind/:id'),
      ...opensFromCopy(),
      providesTags: tags,
    }),
    documentFile: build.query(task(findPdf)),
    shareDocument: build.mutation(task(sharePdf)),
  }),
});

export const { useDocumentsQuery, useDocumentQuery, useShareDocumentMutation } = documentsApi;

export const useStoredFile = (document: DocumentSummary) =>
  documentsApi.useDocumentFileQuery(document, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });

export const fetchFile = (document: DocumentSummary) =>
  documentsApi.endpoints.documentFile.initiate(document, { forceRefetch: true });
