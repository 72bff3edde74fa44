import { PARKING_FAILURE_TITLES, pointsToEarn } from '@city/domain';
import { Refusal } from '../../../platform/refusal.ts';
import { selectFareCard } from '../../accounts/index.ts';
import type { Product } from '../../payments/index.ts';
import { recordPoints } from '../../rewards/index.ts';
import { holdVehicle } from '../purchase-statements.ts';
import { readSession } from '../read-sessions.ts';
import { stayProduct } from '../stay-product.ts';
import { updateSession } from '../update-session.ts';
import { moveSession } from './correct-session.ts';
import { planCorrection } from './plan-correction.ts';

/** The difference of a correction that costs more. Begun in time, it may be confirmed after the 5 minutes. */
export const correctionProduct: Product<'parkingCorrection'> = {
  ...stayProduct,
  failureTitle: PARKING_FAILURE_TITLES.parkingCorrection,

  async price(db, userId, { product, sessionId, ...wanted }, now) {
    const session = await readSession(db, userId, sessionId, now);
    const { plan, tariffVersionId, needsPermitUntil } = await planCorrection(
      db,
      userId,
      session,
      wanted,
      now,
    );
    const { zone, plate, vehicleId, durationMinutes, differenceFils: amountFils } = plan;
    if (amountFils <= 0) throw new Refusal('nothingToPay');
    const fareCard = await selectFareCard(db, { userId }).executeTakeFirst();
    const points = fareCard ? pointsToEarn(amountFils, session) : 0;
    return {
      amountFils,
      item: {
        product,
        zone,
        plate,
        vehicleId,
        durationMinutes,
        points,
        tariffVersionId,
        needsPermitUntil,
        formerVehicleId: session.vehicleId,
      },
    };
  },

  async hold(tx, sale) {
    for (const vehicleId of [sale.item.vehicleId, sale.item.formerVehicleId])
      await holdVehicle(tx, { ...sale, item: { vehicleId } });
  },

  async deliver(tx, sale, now) {
    const { userId, order, item, amountFils } = sale;
    const session = await readSession(tx, userId, order.sessionId, now);
    if (
      session.status !== 'active' ||
      session.correctedAt ||
      session.durationMinutes < item.durationMinutes
    )
      return undefined;
    const until = await moveSession(tx, session, item, now);
    await updateSession(tx, session.id, {
      fee_fils: session.feeFils + amountFils,
      points_earned: session.pointsEarned + item.points,
    });
    await recordPoints(tx, sale, item.points, now);
    return { id: session.id, covers: { from: now, until } };
  },
};
