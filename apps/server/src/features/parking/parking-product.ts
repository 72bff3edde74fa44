import { normaliseCode, PARKING_FAILURE_TITLES } from '@city/domain';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { compileOnce } from '../../platform/database/compile-once.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { selectFareCard } from '../accounts/index.ts';
import type { Product } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { selectVehicles } from '../vehicles/index.ts';
import { selectZoneTariff } from '../zones/index.ts';
import { openSession, priceStay, withdrawStay } from './stays.ts';
import { holdVehicle, refuseIfInUse, releaseVehicle, selectVehicleUse } from './vehicle-holds.ts';

/** All that a price depends on, in one round trip. */
const selectFacts = compileOnce(
  (
    db,
    {
      userId,
      vehicleId,
      zoneId,
      now,
    }: { userId: string; vehicleId: string; zoneId: string; now: Date },
  ) =>
    selectVehicleUse(db, { vehicleId, now }).select([
      jsonObjectFrom(selectVehicles(db, { userId }).where('id', '=', vehicleId)).as('vehicle'),
      jsonObjectFrom(selectZoneTariff(db, { zoneId, from: now })).as('place'),
      jsonArrayFrom(selectPermitDays(db, { vehicleId, zoneId, now })).as('permits'),
      selectFareCard(db, { userId }).as('fareCardId'),
    ]),
);

export const parkingProduct: Product<'parking'> = {
  kind: 'parking',
  service: 'payForParking',
  failureTitle: PARKING_FAILURE_TITLES.parking,

  async price(db, userId, order, now) {
    const { product, vehicleId, durationMinutes } = order;
    const zoneId = normaliseCode(order.zoneId);
    const [facts] = await selectFacts(db, { userId, vehicleId, zoneId, now });
    const { vehicle, place, permits, fareCardId, ...use } = found(facts);
    if (!vehicle) throw new Refusal('notFound');
    if (!place) throw new Refusal('zoneNotFound', { zoneId });
    refuseIfInUse(use);

    const item = { product, zone: place.zone, vehicleId, plate: vehicle.plate, durationMinutes };
    return priceStay(item, place.tariff, { start: now, earnsPoints: fareCardId !== null, permits });
  },

  hold: holdVehicle,
  release: releaseVehicle,
  deliver: openSession,
  withdraw: withdrawStay,
};
