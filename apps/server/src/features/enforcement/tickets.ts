import type { InputOf } from '@city/contract';
import { DAY_MS, isPlate, msBetween, normalisePlate, type Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { latestBefore, type TimePage } from '../../platform/database/pages.ts';
import { Refusal } from '../../platform/refusal.ts';
import { requireKnownZone } from '../zones/index.ts';
import { coverColumns, type CoverSource } from './parts.ts';

const LONGEST_TICKET_DAYS = 31;

function readPeriod(typed: Record<'from' | 'until', string>) {
  const lengthMs = msBetween(typed.from, typed.until);
  if (lengthMs >= 0 && lengthMs <= LONGEST_TICKET_DAYS * DAY_MS)
    return { starts_at: new Date(typed.from), ends_at: new Date(typed.until) };
  throw new Refusal('invalidRequest', {
    detail: `until must be 0 to ${LONGEST_TICKET_DAYS} days after from`,
  });
}

/** Sending a ticket again keeps the time that it was received, unless it now covers something new. */
export async function saveTicket(
  { db, clock }: Context,
  key: { operator: string; id: string },
  typed: InputOf<'PUT /v1/enforcement/tickets/:id'>['body'],
): Promise<void> {
  if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
  const zoneId = await requireKnownZone(db, typed.zoneId);
  const ticket = { ...readPeriod(typed), plate: normalisePlate(typed.plate), zone_id: zoneId };

  const receivedAt = sql<Date>`case
    when (parking_tickets.plate, parking_tickets.zone_id) = (excluded.plate, excluded.zone_id)
      and parking_tickets.starts_at <= excluded.starts_at and parking_tickets.ends_at >= excluded.ends_at
    then parking_tickets.received_at else excluded.received_at end`;
  await db
    .insertInto('parking_tickets')
    .values({ ...key, ...ticket, received_at: clock.now() })
    .onConflict((conflict) =>
      conflict.columns(['operator', 'id']).doUpdateSet({ ...ticket, received_at: receivedAt }),
    )
    .execute();
}

export const ticketCover: CoverSource = (db, { plate, since, now }) =>
  db
    .selectFrom('parking_tickets as ticket')
    .select((eb) =>
      coverColumns({
        kind: 'ticket',
        id: sql`concat(operator, ' ', ticket.id)`,
        recordedAt: eb.ref('received_at'),
        from: eb.ref('starts_at'),
        until: eb.ref('ends_at'),
        zoneId: eb.ref('zone_id'),
      }),
    )
    .where('ticket.plate', '=', plate)
    .where('ends_at', '>=', since)
    .where('starts_at', '<=', now)
    .whereRef('ends_at', '>', 'starts_at');

export const listLatestTickets = (db: Database, plate: Plate, page: TimePage) =>
  db
    .selectFrom('parking_tickets')
    .select([
      'operator',
      'plate',
      'zone_id as zoneId',
      'starts_at as startsAt',
      'ends_at as endsAt',
      'received_at as receivedAt',
    ])
    .where(sql<boolean>`plate = ${plate}`)
    .$call(latestBefore(sql`starts_at`, page))
    .execute();
