import { addMinutes, PARKING_FAILURE_TITLES } from '@city/domain';
import { Refusal } from '../../platform/refusal.ts';
import { selectFareCard } from '../accounts/index.ts';
import type { Product } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { recordPoints } from '../rewards/index.ts';
import { readZoneTariff } from '../zones/index.ts';
import { describeStay, subjectOfStay } from './describe-stay.ts';
import { holdVehicle, releaseVehicle } from './purchase-statements.ts';
import { readSession } from './read-sessions.ts';
import { openSession, priceStay, withdrawStay } from './stays.ts';
import { readVehicleUse } from './vehicle-holds.ts';

export const extensionProduct: Product<'parkingExtension'> = {
  kind: 'parking',
  service: 'payForParking',
  describe: describeStay,
  subjectOf: subjectOfStay,
  failureTitle: PARKING_FAILURE_TITLES.parkingExtension,

  async price(db, userId, { product, sessionId, durationMinutes }, now) {
    const session = await readSession(db, userId, sessionId, now);
    if (session.status !== 'active') throw new Refusal('sessionNotActive');
    const { zone, vehicleId, plate } = session;
    const { purchaseId } = await readVehicleUse(db, vehicleId, now);
    if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
    const { tariff } = await readZoneTariff(db, zone.id, now);
    const fareCard = await selectFareCard(db, { userId }).executeTakeFirst();
    return priceStay({ product, zone, vehicleId, plate, durationMinutes }, tariff, {
      start: session.endsAt,
      earnsPoints: fareCard !== undefined,
      permits: await selectPermitDays(db, { vehicleId, zoneId: zone.id, now }).execute(),
      session,
    });
  },

  async deliver(tx, sale, now) {
    const session = await readSession(tx, sale.userId, sale.order.sessionId, now);
    if (session.status === 'ended') return undefined;
    // The gap was not paid for, so it is neither charged nor shown as covered.
    if (session.status === 'expired') return openSession(tx, sale, now);

    const covers = {
      from: new Date(session.endsAt),
      until: addMinutes(session.endsAt, sale.item.durationMinutes),
    };
    await tx
      .updateTable('parking_sessions')
      .set({
        // The expiry job takes no user's lock, and may have marked the session since it was read.
        status: 'active',
        ends_at: covers.until,
        fee_fils: session.feeFils + sale.amountFils,
        points_earned: session.pointsEarned + sale.item.points,
      })
      .where('id', '=', session.id)
      .execute();
    await tx
      .insertInto('parking_extensions')
      .values({
        session_id: session.id,
        extended_at: now,
        former_ends_at: covers.from,
      })
      .execute();
    await recordPoints(tx, sale, sale.item.points, now);
    return { id: session.id, covers };
  },

  hold: holdVehicle,
  release: releaseVehicle,
  withdraw: withdrawStay,
};
