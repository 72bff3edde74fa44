import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { readLedger } from './ledger.ts';

export const routes = ({ db }: Context): Partial<Routes> => ({
  'GET /v1/rewards': ({ userId, query }) => readLedger(db, userId, query.cursor),
});
