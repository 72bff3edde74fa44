import { addMinutes, hasPassed, MINUTE_MS, msBetween } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { readFees } from '../../fees/index.ts';
import { anyVehicleWith } from '../../vehicles/index.ts';
import { readSession } from '../read-sessions.ts';
import type { StaySale } from '../stays.ts';
import { selectOwnCovers } from './read-covers.ts';

/** Covers of one plate in one zone with less than this between them count as one stay. */
const SAME_STAY_MINUTES = 60;

async function readStayStart(
  tx: Database,
  { plate, zone }: StaySale['item'],
  latest: Date,
  now: Date,
) {
  const { beganAt } = await tx
    .selectFrom('outage_covers')
    .select(sql<Date>`least(min(stay_began_at), ${latest})`.as('beganAt'))
    .where('vehicle_id', '=', anyVehicleWith(plate))
    .where('zone_id', '=', zone.id)
    .where('ends_at', '>', addMinutes(now, -SAME_STAY_MINUTES))
    .executeTakeFirstOrThrow();
  return beganAt;
}

/** What is past stays, as evidence. */
async function endCovers(tx: Database, vehicleId: string, now: Date): Promise<void> {
  await tx
    .deleteFrom('outage_covers')
    .where('vehicle_id', '=', vehicleId)
    .where('starts_at', '>=', now)
    .execute();
  await tx
    .updateTable('outage_covers')
    .set({ ends_at: now, is_reminded: true })
    .where('vehicle_id', '=', vehicleId)
    .where('ends_at', '>', now)
    .execute();
}

/** Covers a vehicle whose driver could not pay. Another attempt replaces the cover, and never adds to it. */
export async function grantOutageCover(tx: Database, { userId, order, item }: StaySale, now: Date) {
  const { vehicleId, zone, durationMinutes } = item;
  const current = await selectOwnCovers(tx, { userId, now }).execute();
  if (current.some((cover) => cover.vehicleId !== vehicleId.toLowerCase())) return undefined;

  const extended =
    order.product === 'parkingExtension'
      ? await readSession(tx, userId, order.sessionId, now)
      : undefined;
  const startsAt = new Date(extended?.endsAt ?? now);
  const beganAt = await readStayStart(tx, item, new Date(extended?.startsAt ?? now), now);
  const minutesLeft = zone.maxMinutes - msBetween(beganAt, startsAt) / MINUTE_MS;
  const endsAt = addMinutes(
    startsAt,
    Math.min(durationMinutes, (await readFees(tx)).outageCoverMinutes, minutesLeft),
  );

  const promised = current.find((cover) => cover.zone.id === zone.id)?.endsAt;
  if (promised && hasPassed(endsAt, promised)) return new Date(promised);
  if (endsAt <= startsAt) return undefined;

  await endCovers(tx, vehicleId, now);
  await tx
    .insertInto('outage_covers')
    .values({
      user_id: userId,
      vehicle_id: vehicleId,
      zone_id: zone.id,
      granted_at: now,
      stay_began_at: beganAt,
      starts_at: startsAt,
      ends_at: endsAt,
    })
    .execute();
  return endsAt;
}
