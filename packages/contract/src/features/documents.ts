import { DOCUMENT_KINDS, STANDING_TONES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Localised } from '../shapes.ts';

const DocumentKey = Type.Object({
  kind: Type.Enum(DOCUMENT_KINDS),
  id: Type.String({ pattern: '^[\\w-]{1,60}$' }),
});
export type DocumentKey = Static<typeof DocumentKey>;

const DocumentSummary = Type.Object({
  ...DocumentKey.properties,
  /** It changes whenever the PDF would. */
  revision: Type.String(),
  fileName: Type.String(),
  title: Localised,
  /** What a receipt is for, since all receipts have much the same title. */
  subject: Type.Optional(Localised),
  detail: Localised,
  /** What a licence shows on its face. */
  facts: Type.Optional(Type.Array(Type.Object({ label: Localised, value: Localised }))),
  standing: Type.Object({ name: Localised, tone: Type.Enum(STANDING_TONES) }),
});
export type DocumentSummary = Static<typeof DocumentSummary>;

export const documentEndpoints = defineEndpoints({
  'GET /v1/documents': {
    audience: 'user',
    summary: 'List the user’s documents and recent receipts',
    response: Type.Object({
      documents: Type.Array(DocumentSummary),
      /** The registry is not answering, so its documents are as it last gave them. */
      isStale: Type.Boolean(),
    }),
  },
  'GET /v1/documents/:kind/:id': {
    audience: 'user',
    summary: 'Describe one document; every transaction has a receipt under its own id',
    params: DocumentKey,
    response: DocumentSummary,
  },
  'GET /v1/documents/:kind/:id/pdf': {
    audience: 'user',
    summary: 'Download a document as a PDF in English and Arabic',
    params: DocumentKey,
    downloads: true,
  },
});
