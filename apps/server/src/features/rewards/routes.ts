import type { Routes } from '../../platform/http/routes.ts';
import { readBalance, type RewardsContext } from './balance.ts';
import { readLedger } from './ledger.ts';

export const routes = (context: RewardsContext): Partial<Routes> => ({
  'GET /v1/rewards': async ({ userId, query }) => ({
    ...(await readLedger(context.db, userId, query.cursor)),
    ...(await readBalance(context, userId)),
  }),
});
