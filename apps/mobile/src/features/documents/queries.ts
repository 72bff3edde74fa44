import type { DocumentSummary } from '@city/contract';
import { api, asFailure, opensFromCopy, route, type Services } from '../../api/index.ts';
import { placeOf } from './stored-files.ts';

const tags = ['payments', 'permits', 'licence', 'vehicleTests'] as const;

const documentsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    documents: build.query({ ...route('GET /v1/documents'), ...opensFromCopy, providesTags: tags }),
    document: build.query({
      ...route('GET /v1/documents/:kind/:id'),
      ...opensFromCopy,
      providesTags: tags,
    }),
    /** The address of the PDF on this device. Each revision is downloaded once. */
    documentFile: build.query<string, DocumentSummary>({
      async queryFn(document, { extra, signal }) {
        const { client, device } = extra as Services;
        const { kind, id } = document;
        const place = placeOf(document);
        try {
          let file = await device.files.open(place);
          if (!file) {
            const input = { params: { kind, id } };
            const bytes = await client.download('GET /v1/documents/:kind/:id/pdf', input, signal);
            await device.files.write(place, bytes);
            file = await device.files.open(place);
          }
          if (!file) throw new Error(`${place.name} was not stored`);
          return { data: file.uri };
        } catch (error) {
          return { error: asFailure(error) };
        }
      },
    }),
  }),
});

export const { useDocumentsQuery, useDocumentQuery, useDocumentFileQuery } = documentsApi;

export const fetchFile = (document: DocumentSummary) =>
  documentsApi.endpoints.documentFile.initiate(document, { forceRefetch: true });
