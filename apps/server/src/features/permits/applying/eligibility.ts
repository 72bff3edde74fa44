import { CONCESSIONS, isConcession, isSamePlate, type PermitType, type Plate } from '@city/domain';
import type { Person } from '../../../integrations/registry/index.ts';
import { found } from '../../../platform/refusal.ts';
import { refreshEligibility, requireNationalId } from '../../profile/index.ts';
import { plateOfVehicle } from '../../vehicles/index.ts';
import type { PermitsContext } from '../context.ts';

type Flags = Pick<Person, 'determination' | 'seniorCitizen'>;

export const isEligible = (type: PermitType, flags: Flags) =>
  !isConcession(type) || flags[CONCESSIONS[type]];

export async function listOwnPlates(context: PermitsContext, userId: string): Promise<Plate[]> {
  const vehicles = await context.registry.listVehicles(await requireNationalId(context, userId));
  return vehicles.map(({ plate }) => plate);
}

export const ownsVehicle = async (context: PermitsContext, userId: string, plate: Plate | null) =>
  plate !== null && (await listOwnPlates(context, userId)).some((own) => isSamePlate(own, plate));

export async function askRegistry(
  context: PermitsContext,
  { userId, type, plate }: { userId: string; type: PermitType; plate: Plate | null },
) {
  const [flags, isOwner] = await Promise.all([
    refreshEligibility(context, userId),
    ownsVehicle(context, userId, plate),
  ]);
  return { isEligible: isEligible(type, flags), ownsVehicle: isOwner };
}

export async function checkWithRegistry(context: PermitsContext, id: string) {
  const application = await context.db
    .selectFrom('permits')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .select(['permits.user_id as userId', 'type', plateOfVehicle.as('plate')])
    .where('permits.id', '=', id)
    .where('status', '<>', 'draft')
    .executeTakeFirst();
  return askRegistry(context, found(application));
}
