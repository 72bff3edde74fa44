import { randomUUID } from 'node:crypto';
import { setInterval as every } from 'node:timers/promises';
import { addMs, DAY_MS, nextDubaiBoundary, SECOND_MS } from '@city/domain';
import { sql } from 'kysely';
import type { Clock } from '../../apps/server/src/platform/clock.ts';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';
import { simulateStays } from './simulate-stays.ts';
import { sampleZones } from './zones.ts';

const SIMULATED_DAYS = 16;
/** One account and one plate stand for them all. Its sessions are stored as over, so they remind nobody. */
const CROWD = '00000000-0000-4000-8000-000000000001';

async function addDay(tx: Database, zones: typeof sampleZones, dayStart: Date): Promise<void> {
  const stays = zones.flatMap((zone) =>
    simulateStays(zone, dayStart).map((stay) => ({
      ...stay,
      ...stay.extensions[0],
      id: randomUUID(),
      zone: zone.id,
    })),
  );
  await sql`
    with stays as (
      select * from json_to_recordset(${JSON.stringify(stays)}::json) as stay (
        id uuid, zone text, "startsMs" float8, "endsMs" float8, "endedEarlyMs" float8, "atMs" float8, "formerEndMs" float8)),
    sessions as (
      insert into parking_sessions (id, user_id, vehicle_id, zone_id, status, starts_at, ends_at, ended_at, fee_fils)
      select id, ${CROWD}, ${CROWD}, zone, case when "endedEarlyMs" is null then 'expired' else 'ended' end,
        to_timestamp("startsMs" / 1000), to_timestamp("endsMs" / 1000), to_timestamp("endedEarlyMs" / 1000), 0
      from stays)
    insert into parking_extensions (session_id, extended_at, former_ends_at)
    select id, to_timestamp("atMs" / 1000), to_timestamp("formerEndMs" / 1000) from stays where "atMs" is not null
  `.execute(tx);
}

/** Fills in the last weeks and the next two days, so that a small move of the clock finds sessions waiting. */
export function simulateOtherDrivers(db: Database, now: Date, zones = sampleZones): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const latest = await tx
      .selectFrom('parking_sessions')
      .select('starts_at')
      .where('user_id', '=', CROWD)
      .orderBy('starts_at', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!latest) await addCrowd(tx, now);

    const tomorrow = nextDubaiBoundary(now, DAY_MS);
    const simulatedUntil = nextDubaiBoundary(latest?.starts_at ?? new Date(0), DAY_MS);
    for (let day = -SIMULATED_DAYS - 1; day < 2; day++) {
      const dayStart = addMs(tomorrow, day * DAY_MS);
      if (dayStart >= simulatedUntil) await addDay(tx, zones, dayStart);
    }

    if (simulatedUntil > now) return;
    // The past has just changed, which it never does in life: count it afresh, and run the jobs again.
    await tx
      .deleteFrom('parking_sessions')
      .where('user_id', '=', CROWD)
      .where('starts_at', '<', addMs(tomorrow, -(SIMULATED_DAYS + 1) * DAY_MS))
      .execute();
    await tx.deleteFrom('occupancy_days').execute();
    await tx
      .deleteFrom('schedules')
      .where('name', 'in', ['train-forecast', 'predict-occupancy'])
      .execute();
  });
}

async function addCrowd(tx: Database, now: Date): Promise<void> {
  const name = { en: 'Other drivers', ar: 'سائقون آخرون' };
  await tx
    .insertInto('users')
    .values({
      id: CROWD,
      uae_pass_uuid: CROWD,
      account_level: 'basic',
      name,
      first_name: name,
      last_name_en: '',
      locale: 'en',
      created_at: now,
    })
    .execute();
  await tx
    .insertInto('vehicles')
    .values({
      id: CROWD,
      user_id: CROWD,
      plate_emirate: 'dubai',
      plate_code: '',
      plate_number: '0',
      is_default: true,
      added_at: now,
    })
    .execute();
}

export async function keepSimulatingOtherDrivers(db: Database, clock: Clock): Promise<void> {
  for await (const _ of every(2 * SECOND_MS, undefined, { ref: false })) {
    await simulateOtherDrivers(db, clock.now()).catch((error: Error) =>
      console.warn(`Other drivers were not simulated: ${error.message}`),
    );
  }
}
