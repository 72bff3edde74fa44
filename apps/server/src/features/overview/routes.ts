import type { Routes } from '../../platform/http/routes.ts';
import { readRoles } from '../staff/index.ts';
import type { OverviewContext } from './parts.ts';

export const routes = (context: OverviewContext): Partial<Routes> => ({
  'GET /v1/staff/overview': async ({ staffId }) => {
    const own = await readRoles(context.db, staffId);
    const fields = Object.entries(context.overview)
      .filter(([, { roles }]) => roles.some((role) => own.includes(role)))
      .map(async ([name, { read }]) => [name, await read(context)] as const);
    return Object.fromEntries(await Promise.all(fields));
  },
});
