import {
  CONCESSIONS,
  isConcession,
  isSamePlate,
  PERMIT_TYPES,
  permitTerms,
  type PermitType,
} from '@city/domain';
import type { Person } from '../../integrations/registry/index.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { readFees } from '../fees/index.ts';
import { refreshEligibility, requireNationalId } from '../profile/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import type { PermitsContext } from './context.ts';
import { readPermit } from './read-permits.ts';

type Flags = Pick<Person, 'determination' | 'seniorCitizen'>;

const isEligible = (type: PermitType, flags: Flags) =>
  !isConcession(type) || flags[CONCESSIONS[type]];

export async function listOffers(context: PermitsContext, userId: string) {
  const { db, clock, log } = context;
  const [flags, fees, draft] = await Promise.all([
    unlessOutage(log, refreshEligibility(context, userId)),
    readFees(db),
    db
      .selectFrom('permits')
      .select('id')
      .where((eb) => eb.and({ user_id: userId, status: 'draft' }))
      .where('renews_id', 'is', null)
      .orderBy('position', 'desc')
      .executeTakeFirst(),
  ]);
  return {
    offers: PERMIT_TYPES.map((type) => ({
      type,
      ...permitTerms(type, fees),
      isEligible: flags ? isEligible(type, flags) : !isConcession(type) || null,
    })),
    draft: draft ? await readPermit(db, { userId, id: draft.id }, clock.now()) : null,
  };
}

export async function checkEligibility(context: PermitsContext, userId: string, type: PermitType) {
  if (isConcession(type) && !isEligible(type, await refreshEligibility(context, userId)))
    throw new Refusal('notEligible');
}

export async function checkWithRegistry(context: PermitsContext, id: string) {
  const { db, registry } = context;
  const { userId, type, plate } = found(
    await db
      .selectFrom('permits')
      .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
      .select(['permits.user_id as userId', 'type', plateOfVehicle.as('plate')])
      .where('permits.id', '=', id)
      .where('status', '<>', 'draft')
      .executeTakeFirst(),
  );
  const nationalId = await requireNationalId(context, userId);
  const [flags, vehicles] = await Promise.all([
    refreshEligibility(context, userId),
    registry.listVehicles(nationalId),
  ]);
  return {
    isEligible: isEligible(type, flags),
    ownsVehicle: vehicles.some((vehicle) => isSamePlate(vehicle.plate, plate)),
  };
}
