import type { Routes } from '../../platform/http/routes.ts';
import { Refusal } from '../../platform/refusal.ts';
import { catchUpWithFines, type FinesContext } from '../fines/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { findChecklist, refreshChecklists } from './checklist-copy.ts';
import { findOpenRenewalId, readRegistrationRenewal } from './read-renewals.ts';

export function routes(context: FinesContext): Partial<Routes> {
  const { db } = context;
  return {
    'GET /v1/vehicles/:id/registration': async ({ userId, params }) => {
      const { plate } = await readVehicle(db, userId, params.id);
      const openRenewalId = await findOpenRenewalId(db, userId, plate);
      const isStale = !(await refreshChecklists(context, userId));
      const read = async () => (await findChecklist(db, userId, plate)) ?? null;
      const registration = await read();
      if (isStale && !registration) throw new Refusal('registryUnavailable');
      const owesFines =
        registration?.renewal.state === 'open' && registration.renewal.finesFils > 0;
      if (isStale || !owesFines) return { registration, isStale, openRenewalId };
      await catchUpWithFines(context, userId);
      return { registration: await read(), isStale, openRenewalId };
    },
    'GET /v1/registration/renewals/:id': ({ userId, params: { id } }) =>
      readRegistrationRenewal(db, { userId, id }),
  };
}
