import { Refusal } from '../../platform/refusal.ts';
import type { Product } from '../payments/index.ts';
import { readVehicle } from '../vehicles/index.ts';
import { readZoneSummary } from '../zones/index.ts';
import { openSession, priceStay, withdrawStay } from './stays.ts';
import { holdVehicle, readVehicleUse, releaseVehicle } from './vehicle-holds.ts';

export const parkingProduct: Product<'parking'> = {
  kind: 'parking',

  async price(db, userId, { product, zoneId, vehicleId, durationMinutes }, now) {
    const { plate } = await readVehicle(db, userId, vehicleId);
    const zone = await readZoneSummary(db, zoneId);
    const { sessionId, purchaseId } = await readVehicleUse(db, vehicleId, now);
    if (sessionId) throw new Refusal('vehicleAlreadyParked', { sessionId });
    if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
    return {
      amountFils: priceStay(zone, 0, durationMinutes),
      item: { product, zone, vehicleId, plate, durationMinutes },
    };
  },

  hold: holdVehicle,
  release: releaseVehicle,
  deliver: openSession,
  withdraw: withdrawStay,
};
