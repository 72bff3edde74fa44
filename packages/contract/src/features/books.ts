import { TRANSACTION_KINDS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Day, Nullable } from '../shapes.ts';
import { Month } from './history.ts';

const Kind = Type.Enum(TRANSACTION_KINDS);

const Figures = Type.Object({
  grossFils: Type.Integer(),
  refundsFils: Type.Integer(),
  /** Gross less refunds. */
  netFils: Type.Integer(),
  /** The VAT within the net. */
  vatFils: Type.Integer(),
});
export type Figures = Static<typeof Figures>;

const Statement = Type.Object({
  month: Month,
  /** Its figures will never change. */
  isClosed: Type.Boolean(),
  total: Figures,
  byService: Type.Array(Type.Object({ kind: Kind, ...Figures.properties })),
  byZone: Type.Array(Type.Object({ zoneId: Nullable(Type.String()), ...Figures.properties })),
  /** `bankFils` is the net by the bank's records, once the day has been reconciled. */
  byDay: Type.Array(
    Type.Object({ day: Day, ...Figures.properties, bankFils: Nullable(Type.Integer()) }),
  ),
  /** The net of the days that have been reconciled: the bank's, and ours. */
  reconciled: Type.Object({
    days: Type.Integer(),
    bankFils: Type.Integer(),
    netFils: Type.Integer(),
  }),
  /** Box 1b: standard-rated supplies in Dubai, before VAT and less credit notes. */
  vatReturn: Type.Object({ amountFils: Type.Integer(), vatFils: Type.Integer() }),
  /** No part of the net. */
  costs: Type.Object({
    /** The nol credit that the issuer confirmed in the month. */
    rewards: Type.Object({
      count: Type.Integer(),
      points: Type.Integer(),
      costFils: Type.Integer(),
    }),
  }),
});
export type Statement = Static<typeof Statement>;

export const Takings = Type.Object({
  today: Figures,
  /** The last four weeks, today last. */
  days: Type.Array(
    Type.Object({
      day: Day,
      byService: Type.Array(Type.Object({ kind: Kind, grossFils: Type.Integer() })),
    }),
  ),
});
export type Takings = Static<typeof Takings>;

export const bookEndpoints = defineEndpoints({
  'GET /v1/staff/statements/:month': {
    audience: 'finance',
    summary: 'A month’s gross, refunds, net and VAT',
    params: Type.Object({ month: Month }),
    response: Statement,
  },
  'GET /v1/staff/statements/:month/invoices': {
    audience: 'finance',
    summary: 'Download a month’s invoices as CSV, a row for each line',
    params: Type.Object({ month: Month }),
    downloads: true,
  },
  'GET /v1/staff/statements/:month/credit-notes': {
    audience: 'finance',
    summary: 'Download a month’s credit notes as CSV',
    params: Type.Object({ month: Month }),
    downloads: true,
  },
});
