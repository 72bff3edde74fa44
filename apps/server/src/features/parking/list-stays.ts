import { addMinutes, LONGEST_STAY_MINUTES } from '@city/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection.ts';

const epochMs = <T = number>(column: string) =>
  sql<T>`date_part('epoch', ${sql.ref(column)}) * 1000`;

/** The times of everyone's sessions that touch a period, with nothing about who parked. */
export function listStays(db: Database, from: Date, to: Date) {
  return db
    .selectFrom('parking_sessions')
    .select((eb) => [
      'zone_id as zoneId',
      epochMs('starts_at').as('startsMs'),
      epochMs('ends_at').as('endsMs'),
      epochMs<number | null>('ended_at').as('endedEarlyMs'),
      jsonArrayFrom(
        eb
          .selectFrom('parking_extensions')
          .select([epochMs('extended_at').as('atMs'), epochMs('former_ends_at').as('formerEndMs')])
          .whereRef('session_id', '=', 'parking_sessions.id')
          .orderBy('extended_at'),
      ).as('extensions'),
    ])
    .where('starts_at', '<', to)
    .where('ends_at', '>', from)
    .where('ends_at', '<=', addMinutes(to, LONGEST_STAY_MINUTES))
    .execute();
}
