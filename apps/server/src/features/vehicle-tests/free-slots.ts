import type { FreeDay, TestCentre } from '@city/contract';
import {
  addMs,
  bookableDays,
  BOOKING_DAYS_AHEAD,
  DAY_MS,
  slotsOn,
  type OpeningHours,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { found } from '../../platform/refusal.ts';
import { placeOfLocation } from '../locations/index.ts';

const NEAR_DAYS = 3;

type Span = { now: Date; from: Date; until: Date };

const spanOfDays = (now: Date, days: number) => ({
  now,
  from: now,
  until: addMs(now, days * DAY_MS),
});

const selectCentres = (db: Database, { now, from, until }: Span) =>
  db
    .selectFrom('locations')
    .select([
      placeOfLocation.as('place'),
      'schedule',
      'closures',
      'lanes',
      sql<number[]>`array(
        select date_part('epoch', slot) * 1000 from test_bookings
        where centre_id = locations.id and slot between ${from} and ${until}
          and status <> 'cancelled' and (status <> 'held' or held_until > ${now})
        group by slot having count(*) >= locations.lanes)`.as('fullSlotsMs'),
    ])
    .where('category', '=', 'testCentre')
    .where('removed_at', 'is', null);

const selectCentre = (db: Database, params: Span & { id: string }) =>
  selectCentres(db, params).where('id', '=', params.id);

/** A centre, with those of its slots in the span that have no lane left. */
export const findCentre = async (db: Database, id: string, span: Span) =>
  await selectCentre(db, { id, ...span }).executeTakeFirst();

function* freeDays(centre: OpeningHours & { fullSlotsMs: number[] }, days: string[], now: Date) {
  const full = new Set(centre.fullSlotsMs);
  for (const day of days) {
    const slots = slotsOn(centre, day).filter(
      ({ startsAtMs }) => startsAtMs > now.getTime() && !full.has(startsAtMs),
    );
    if (slots.length > 0) yield { day, slots };
  }
}

export async function listFreeDays(db: Database, id: string, now: Date): Promise<FreeDay[]> {
  const days = bookableDays(now);
  const centre = found(await findCentre(db, id, spanOfDays(now, days.length)));
  return Array.from(freeDays(centre, days, now), ({ day, slots }) => ({
    day,
    times: slots.map(({ time }) => time),
  }));
}

/** The next few days usually hold a free slot, which saves counting a month of bookings. */
export async function listCentres(db: Database, now: Date): Promise<TestCentre[]> {
  const days = bookableDays(now);
  const earliestAt = (centre: Parameters<typeof freeDays>[0] | undefined, among: string[]) => {
    const first = centre && freeDays(centre, among, now).next().value?.slots[0];
    return first && new Date(first.startsAtMs).toISOString();
  };

  const centres = await selectCentres(db, spanOfDays(now, NEAR_DAYS)).execute();
  const wholeSpan = spanOfDays(now, BOOKING_DAYS_AHEAD + 1);
  return Promise.all(
    centres.map(async (centre) => ({
      ...centre.place,
      earliestSlot:
        earliestAt(centre, days.slice(0, NEAR_DAYS)) ??
        earliestAt(await findCentre(db, centre.place.id, wholeSpan), days) ??
        null,
    })),
  );
}
