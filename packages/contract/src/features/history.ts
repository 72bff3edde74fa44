import {
  EXPORT_FORMATS,
  MONTH_PATTERN,
  PLATE_KEY_PATTERN,
  PURCHASE_STAGES,
  TRANSACTION_KINDS,
} from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Fils, Id, Locale, Localised, Moment, Nullable, Plate } from '../shapes.ts';
import { Refund } from './payments.ts';

export const Month = Type.String({ pattern: MONTH_PATTERN.source });
const Kind = Type.Enum(TRANSACTION_KINDS);

const filter = {
  kind: Kind,
  month: Month,
  plate: Type.String({ pattern: PLATE_KEY_PATTERN.source }),
};

/** One line of a Transaction. The first has the Transaction's own id. */
const HistoryEntry = Type.Object({
  id: Id,
  purchaseId: Id,
  kind: Kind,
  stage: Type.Enum(PURCHASE_STAGES),
  title: Localised,
  detail: Localised,
  /** The plate or zone that ended up covered. Empty unless that is not the detail's. */
  correction: Localised,
  amountFils: Fils,
  createdAt: Moment,
  /** Its invoice's date, or until it has one its order's. */
  datedAt: Moment,
  receiptRef: Nullable(Type.String()),
  plate: Nullable(Plate),
  refunds: Type.Array(Refund),
});
export type HistoryEntry = Static<typeof HistoryEntry>;

/** Only a saved card's scheme is known. */
const CardUsed = Type.Object({ scheme: Nullable(Type.String()), lastDigits: Type.String() });
export type CardUsed = Static<typeof CardUsed>;

const HistoryPage = Type.Object({
  entries: Type.Array(HistoryEntry),
  nextCursor: Nullable(Id),
  /** The month that was asked for, or else this one. */
  month: Month,
  /** What was paid in it, for the kind and plate that were asked for, and not refunded. */
  totalFils: Type.Integer(),
  /** The month of the user's first transaction of any kind. */
  firstMonth: Month,
  /** Every plate that the user has paid for. */
  plates: Type.Array(Plate),
});
export type HistoryPage = Static<typeof HistoryPage>;

export const historyEndpoints = defineEndpoints({
  'GET /v1/history': {
    audience: 'user',
    summary: 'List the user’s transactions, newest first, a page at a time, with a month’s total',
    query: Type.Partial(Type.Object({ ...filter, cursor: Id })),
    response: HistoryPage,
  },
  'GET /v1/history/receipts': {
    audience: 'user',
    summary: 'List the payments for one thing that was bought, such as a parking session',
    query: Type.Object({ deliveredId: Id }),
    response: Type.Array(Type.Object({ ...HistoryEntry.properties, card: Nullable(CardUsed) })),
  },
  'GET /v1/history/export': {
    audience: 'user',
    summary: 'Download the transactions as CSV, or those that were paid as a PDF statement',
    query: Type.Object({
      ...Type.Partial(Type.Object({ ...filter, format: Type.Enum(EXPORT_FORMATS) })).properties,
      locale: Locale,
    }),
    downloads: true,
  },
});
