import { minutesLeftToBuy, PARKING_FAILURE_TITLES, pointsToEarn, withPermits } from '@city/domain';
import { Refusal } from '../../../platform/refusal.ts';
import { readFees } from '../../fees/index.ts';
import type { Product } from '../../payments/index.ts';
import { recordPoints } from '../../rewards/index.ts';
import { readStart } from '../parking-product.ts';
import { feesByStep, quoteStay } from '../quote-stay.ts';
import { stayProduct } from '../stay-product.ts';
import { openSession } from '../stays.ts';
import { updateSession } from '../update-session.ts';
import { nextMeterEvent } from './run-meters.ts';

/** "Until I leave". Every half hour is priced at the start, so no later change of tariff touches it. */
export const meteredProduct: Product<'meteredParking'> = {
  ...stayProduct,
  isChargedLater: true,
  failureTitle: PARKING_FAILURE_TITLES.parking,

  async price(db, userId, order, now) {
    const { stay, tariff, circumstances } = await readStart(db, userId, order, now);
    const maxMinutes = minutesLeftToBuy((await readFees(db)).longestMeteredMinutes, 0);
    if (stay.durationMinutes > maxMinutes) throw new Refusal('meteredLimitTooLong', { maxMinutes });
    const feesFils = feesByStep(
      withPermits(tariff, circumstances.permits),
      now,
      stay.durationMinutes,
    );
    return quoteStay({ product: order.product, ...stay, feesFils }, tariff, circumstances);
  },

  async deliver(tx, sale, now) {
    const delivery = await openSession(
      tx,
      { ...sale, amountFils: 0, item: { ...sale.item, points: 0 } },
      now,
    );
    await updateSession(tx, delivery.id, {
      meter: { heldFils: sale.amountFils, feesFils: sale.item.feesFils },
      held_line_id: sale.lineId,
      meter_due_at: nextMeterEvent({ startsAt: now, endsAt: delivery.covers.until }, now),
    });
    return delivery;
  },

  async onCharged(tx, sale, sessionId, now) {
    const points = sale.item.points > 0 ? pointsToEarn(sale.amountFils) : 0;
    await updateSession(tx, sessionId, { fee_fils: sale.amountFils, points_earned: points });
    await recordPoints(tx, sale, points, now);
  },
};
