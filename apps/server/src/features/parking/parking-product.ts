import type { OrderOf } from '@city/contract';
import { normaliseCode, PARKING_FAILURE_TITLES } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Product } from '../payments/index.ts';
import { selectPriceFacts } from './purchase-statements.ts';
import { quoteStay } from './quote-stay.ts';
import { stayProduct } from './stay-product.ts';
import { openSession } from './stays.ts';
import { refuseIfInUse } from './vehicle-holds.ts';

/** Checks that a new session may begin, and gives all that its price depends on. */
export async function readStart(
  db: Database,
  userId: string,
  order: Omit<OrderOf<'parking'>, 'product'>,
  now: Date,
) {
  const { vehicleId, durationMinutes } = order;
  const zoneId = normaliseCode(order.zoneId);
  const [facts] = await selectPriceFacts(db, { userId, vehicleId, zoneId, now });
  const { vehicle, place, permits, fareCardId, ...use } = found(facts);
  if (!vehicle) throw new Refusal('notFound');
  if (!place) throw new Refusal('zoneNotFound', { zoneId });
  refuseIfInUse(use);
  return {
    stay: { zone: place.zone, vehicleId, plate: vehicle.plate, durationMinutes },
    tariff: place.tariff,
    circumstances: { start: now, earnsPoints: fareCardId !== null, permits },
  };
}

export const parkingProduct: Product<'parking'> = {
  ...stayProduct,
  failureTitle: PARKING_FAILURE_TITLES.parking,
  async price(db, userId, order, now) {
    const { stay, tariff, circumstances } = await readStart(db, userId, order, now);
    return quoteStay({ product: order.product, ...stay }, tariff, circumstances);
  },
  deliver: openSession,
};
