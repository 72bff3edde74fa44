import { normaliseCode, PARKING_FAILURE_TITLES } from '@city/domain';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Product } from '../payments/index.ts';
import { describeStay, subjectOfStay } from './describe-stay.ts';
import { holdVehicle, releaseVehicle, selectPriceFacts } from './purchase-statements.ts';
import { quoteStay } from './quote-stay.ts';
import { openSession, withdrawStay } from './stays.ts';
import { refuseIfInUse } from './vehicle-holds.ts';

export const parkingProduct: Product<'parking'> = {
  kind: 'parking',
  service: 'payForParking',
  describe: describeStay,
  subjectOf: subjectOfStay,
  failureTitle: PARKING_FAILURE_TITLES.parking,

  async price(db, userId, order, now) {
    const { product, vehicleId, durationMinutes } = order;
    const zoneId = normaliseCode(order.zoneId);
    const [facts] = await selectPriceFacts(db, { userId, vehicleId, zoneId, now });
    const { vehicle, place, permits, fareCardId, ...use } = found(facts);
    if (!vehicle) throw new Refusal('notFound');
    if (!place) throw new Refusal('zoneNotFound', { zoneId });
    refuseIfInUse(use);

    const item = { product, zone: place.zone, vehicleId, plate: vehicle.plate, durationMinutes };
    return quoteStay(item, place.tariff, { start: now, earnsPoints: fareCardId !== null, permits });
  },

  hold: holdVehicle,
  release: releaseVehicle,
  deliver: openSession,
  withdraw: withdrawStay,
};
