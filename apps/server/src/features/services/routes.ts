import type { Context } from '../../platform/context.ts';
import type { Routes } from '../../platform/http/routes.ts';
import { countVisit } from './usage.ts';

export const routes = ({ db, clock }: Context): Partial<Routes> => ({
  'POST /v1/services/visits': ({ userId, body: { service } }) =>
    countVisit(db, { userId, service, now: clock.now() }),
});
