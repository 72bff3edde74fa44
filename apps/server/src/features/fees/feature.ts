import type { Context, Feature } from '../../platform/feature.ts';
import { changeFees } from './change-fees.ts';
import { readFees } from './read-fees.ts';

export function feesFeature(context: Context): Feature {
  return {
    routes: {
      'GET /v1/fees': () => readFees(context.db),
      'PATCH /v1/staff/fees': ({ staffId, body }) => changeFees(context, staffId, body),
    },
  };
}
