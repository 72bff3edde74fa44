import { MONTH_PATTERN, PURCHASE_STAGES, TRANSACTION_KINDS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Fils, Id, Locale, Localised, Moment, Nullable } from '../shapes.ts';

const Month = Type.String({ pattern: MONTH_PATTERN.source });
const Kind = Type.Enum(TRANSACTION_KINDS);

const HistoryEntry = Type.Object({
  id: Id,
  kind: Kind,
  stage: Type.Enum(PURCHASE_STAGES),
  title: Localised,
  detail: Localised,
  amountFils: Fils,
  createdAt: Moment,
  receiptRef: Nullable(Type.String()),
});
export type HistoryEntry = Static<typeof HistoryEntry>;

const HistoryPage = Type.Object({
  entries: Type.Array(HistoryEntry),
  nextCursor: Nullable(Id),
  /** The month that was asked for, or else this one. */
  month: Month,
  /** What was paid in it, for the kind that was asked for, and not refunded. */
  totalFils: Type.Integer(),
  /** The month of the user's first transaction of any kind. */
  firstMonth: Month,
});
export type HistoryPage = Static<typeof HistoryPage>;

export const historyEndpoints = defineEndpoints({
  'GET /v1/history': {
    audience: 'user',
    summary: 'List the user’s transactions, newest first, a page at a time, with a month’s total',
    query: Type.Partial(Type.Object({ kind: Kind, month: Month, cursor: Id })),
    response: HistoryPage,
  },
  'GET /v1/history/receipts': {
    audience: 'user',
    summary: 'List the payments for one thing that was bought, such as a parking session',
    query: Type.Object({ deliveredId: Id }),
    response: Type.Array(HistoryEntry),
  },
  'GET /v1/history/export': {
    audience: 'user',
    summary: 'Download a month’s transactions as CSV',
    query: Type.Object({ month: Month, kind: Type.Optional(Kind), locale: Locale }),
    downloads: true,
  },
});
