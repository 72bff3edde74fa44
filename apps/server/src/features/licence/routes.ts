import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import { catchUpWithFines, type FinesContext } from '../fines/index.ts';
import { readRenewal } from '../renewals/index.ts';
import { readFreshLicence, readLicence } from './licence-copy.ts';
import { findOpenRenewalId } from './read-renewals.ts';

export function routes(context: FinesContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/licence': async ({ userId }) => {
      const openRenewalId = await findOpenRenewalId(db, userId);
      const { licence, isStale } = await readFreshLicence(context, userId);
      if (isStale && !licence) throw new Refusal('registryUnavailable');
      if (isStale || licence?.renewal.state !== 'finesUnpaid')
        return { licence, isStale, openRenewalId };
      await catchUpWithFines(context, userId);
      return { licence: await readLicence(db, userId), isStale, openRenewalId };
    },
    'GET /v1/licence/renewals/:id': ({ userId, params: { id } }) =>
      readRenewal(db, 'licence_renewals', { userId, id }),
  };
}
