import { CASE_KINDS, OUTSIDE_SERVICES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { services } from '../services.ts';
import { Moment, Nullable } from '../shapes.ts';
import { Takings } from './books.ts';

const OverviewFields = Type.Object({
  ...services.overview,
  takings: Takings,
  queues: Type.Array(
    Type.Object({
      kind: Type.Enum(CASE_KINDS),
      waiting: Type.Integer(),
      oldestAt: Nullable(Moment),
    }),
  ),
  outsideServices: Type.Array(
    Type.Object({
      service: Type.Enum(OUTSIDE_SERVICES),
      /** Null until it has first been called. */
      calledAt: Nullable(Moment),
      failingSince: Nullable(Moment),
      waiting: Type.Integer(),
    }),
  ),
});
export type OverviewFields = Static<typeof OverviewFields>;

export const overviewEndpoints = defineEndpoints({
  'GET /v1/staff/overview': {
    audience: 'staff',
    summary: 'How things stand, as far as the caller’s roles allow',
    response: Type.Partial(OverviewFields),
  },
});
