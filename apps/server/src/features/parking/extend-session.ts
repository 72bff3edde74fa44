import type { ParkingSession } from '@city/contract';
import { addMinutes } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { Refusal } from '../../platform/refusal.ts';
import { selectFareCard } from '../accounts/index.ts';
import type { Sale } from '../payments/index.ts';
import { selectPermitDays } from '../permits/index.ts';
import { quoteStay, readSessionTariff } from './quote-stay.ts';
import { readSession } from './read-sessions.ts';
import { updateSession } from './update-session.ts';
import { readVehicleUse } from './vehicle-holds.ts';

export async function quoteExtension(
  db: Database,
  userId: string,
  { sessionId, durationMinutes }: { sessionId: string; durationMinutes: number },
  now: Date,
) {
  const session = await readSession(db, userId, sessionId, now);
  if (session.status !== 'active') throw new Refusal('sessionNotActive');
  if (session.meter) throw new Refusal('sessionMetered');
  const { zone, vehicleId, plate } = session;
  const { purchaseId } = await readVehicleUse(db, vehicleId, now);
  if (purchaseId) throw new Refusal('paymentPending', { purchaseId });
  const { tariff, terms, retiredAt } = await readSessionTariff(db, session.id);
  if (retiredAt) throw new Refusal('zoneNotFound', { zoneId: zone.id });

  const fareCard = await selectFareCard(db, { userId }).executeTakeFirst();
  const sinceStart = { vehicleId, zoneId: zone.id, now: new Date(session.startsAt) };
  const stay = { product: 'parkingExtension' as const, zone, vehicleId, plate, durationMinutes };
  return quoteStay(stay, tariff, {
    start: session.endsAt,
    earnsPoints: fareCard !== undefined,
    permits: await selectPermitDays(db, sinceStart).execute(),
    session: { ...session, terms },
  });
}

/** Gives the time that was added. */
export async function lengthenSession(
  tx: Database,
  session: ParkingSession,
  { amountFils, item }: Pick<Sale<'parkingExtension'>, 'amountFils' | 'item'>,
  now: Date,
) {
  const covers = {
    from: new Date(session.endsAt),
    until: addMinutes(session.endsAt, item.durationMinutes),
  };
  await updateSession(tx, session.id, {
    // The expiry job takes no user's lock, and may have marked the session since it was read.
    status: 'active',
    ends_at: covers.until,
    // Left as it is when undefined.
    needs_permit_until: item.needsPermitUntil,
    fee_fils: session.feeFils + amountFils,
    points_earned: session.pointsEarned + item.points,
  });
  await tx
    .insertInto('parking_extensions')
    .values({ session_id: session.id, extended_at: now, former_ends_at: covers.from })
    .execute();
  return covers;
}

/** It is told the new length and not what to add, so a repeated request does no harm. */
export function extendAtNoCost(
  { db, clock }: Context,
  userId: string,
  sessionId: string,
  totalMinutes: number,
): Promise<ParkingSession> {
  return inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const session = await readSession(tx, userId, sessionId, now);
    const durationMinutes = totalMinutes - session.durationMinutes;
    if (durationMinutes <= 0) return session;

    const quote = await quoteExtension(tx, userId, { sessionId, durationMinutes }, now);
    if (quote.amountFils > 0) throw new Refusal('priceChanged', { amountFils: quote.amountFils });
    // Time that a permit made free would stay with this vehicle after the permit had moved to another.
    if ('nothingToPay' in quote) return session;
    await lengthenSession(tx, session, quote, now);
    return readSession(tx, userId, sessionId, now);
  });
}
