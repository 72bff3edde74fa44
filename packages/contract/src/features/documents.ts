import { DOCUMENT_KINDS, STANDING_TONES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Id, Localised, Plate } from '../shapes.ts';
import { Refund } from './payments.ts';

const DocumentKey = Type.Object({
  kind: Type.Enum(DOCUMENT_KINDS),
  id: Type.String({ pattern: '^[\\w-]{1,60}$' }),
});
export type DocumentKey = Static<typeof DocumentKey>;

const DocumentFact = Type.Object({
  label: Type.String(),
  value: Type.String(),
  plate: Type.Optional(Plate),
  zoneId: Type.Optional(Type.String()),
  startsGroup: Type.Optional(Type.Boolean()),
});
export type DocumentFact = Static<typeof DocumentFact>;

const Wording = Type.Object({
  headline: DocumentFact,
  facts: Type.Array(DocumentFact),
  notes: Type.Array(Type.String()),
});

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
  /** All that it says, for a screen. A copy that the 1.0.0 app saved has only its PDF. */
  wording: Type.Optional(Type.Object({ en: Wording, ar: Wording })),
  qrCode: Type.Optional(Type.String()),
  /** On a receipt. */
  refunds: Type.Optional(Type.Array(Refund)),
  /** On a credit note: the receipt that it answers. */
  receiptId: Type.Optional(Id),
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
