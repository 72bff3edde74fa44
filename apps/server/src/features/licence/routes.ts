import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { RegistryContext } from '../registry/index.ts';
import { readRenewal } from '../renewals/index.ts';
import { readFreshLicence } from './licence-copy.ts';
import { findOpenRenewalId } from './read-renewals.ts';

export function routes(context: RegistryContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/licence': async ({ userId }) => {
      const openRenewalId = await findOpenRenewalId(db, userId);
      const { licence, isStale } = await readFreshLicence(context, userId);
      if (isStale && !licence) throw new Refusal('registryUnavailable');
      return { licence, isStale, openRenewalId };
    },
    'GET /v1/licence/renewals/:id': ({ userId, params: { id } }) =>
      readRenewal(db, 'licence_renewals', { userId, id }),
  };
}
