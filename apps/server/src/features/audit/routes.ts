import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { listEntries } from './list-entries.ts';

export const routes = ({ db }: Context): Partial<Routes> => ({
  'GET /v1/staff/audit': ({ query }) => listEntries(db, query),
});
