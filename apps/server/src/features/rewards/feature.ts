import type { Context, Feature } from '../../platform/feature.ts';
import { readLedger } from './ledger.ts';

export function rewardsFeature({ db }: Context): Feature {
  return {
    routes: { 'GET /v1/rewards': ({ userId, query }) => readLedger(db, userId, query.cursor) },
  };
}
