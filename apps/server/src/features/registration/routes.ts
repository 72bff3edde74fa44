import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { RegistryContext } from '../registry/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { findChecklist, refreshChecklists } from './checklist-copy.ts';
import { findOpenRenewalId, readRegistrationRenewal } from './read-renewals.ts';

export function routes(context: RegistryContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/vehicles/:id/registration': async ({ userId, params }) => {
      const { plate } = await readVehicle(db, userId, params.id);
      const openRenewalId = await findOpenRenewalId(db, userId, plate);
      const isStale = !(await refreshChecklists(context, userId));
      const registration = (await findChecklist(db, userId, plate)) ?? null;
      if (isStale && !registration) throw new Refusal('registryUnavailable');
      return { registration, isStale, openRenewalId };
    },
    'GET /v1/registration/renewals/:id': ({ userId, params: { id } }) =>
      readRegistrationRenewal(db, { userId, id }),
  };
}
