import type { InputOf } from '@city/contract';
import { dubaiDate, endOfDubaiDay, PLATE_KEY_PATTERN, plateOfKey } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database/connection.ts';
import { found } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { anyKeeperOf, anyVehicleOf, anyVehicleWith } from '../../vehicles/index.ts';
import type { HelpContext } from '../context.ts';
import type { TimelineScope } from '../parts.ts';
import { enforcementSources } from './enforcement-events.ts';
import { messageSources } from './message-events.ts';
import { moneySources } from './money-events.ts';
import { accountIdsOf, listPeople, tokenOfPlate } from './people.ts';

const PAGE_SIZE = 40;

/** `subject` is a user's id or a plate's key. */
async function readScope(db: Database, subject: string) {
  const plate = PLATE_KEY_PATTERN.test(subject) ? plateOfKey(subject) : undefined;
  const anyUserId = plate ? anyKeeperOf(plate) : sql<string>`${subject}::uuid`;
  const people = await listPeople(db, anyUserId);
  const scope: TimelineScope = plate
    ? { anyUserId, plate, plates: [plate], anyVehicleId: anyVehicleWith(plate) }
    : {
        anyUserId,
        userId: subject,
        plates: found(people[0]).vehicles.map((vehicle) => vehicle.plate),
        anyVehicleId: anyVehicleOf(subject),
      };
  return { people, scope };
}

export async function readTimeline(
  context: HelpContext,
  staffId: string,
  subject: string,
  { group, day, cursor }: InputOf<'GET /v1/staff/desk/timelines/:subject'>['query'],
) {
  const { db, clock } = context;
  const now = clock.now();
  const { people, scope } = await readScope(db, subject);
  const { plate } = scope;
  await audit(db, {
    staffId,
    now,
    action: 'timelineOpened',
    subject: plate
      ? `${tokenOfPlate(context, plate)} ${accountIdsOf(people)}`
      : accountIdsOf(people),
  });

  const page = {
    before: cursor ? new Date(cursor) : endOfDubaiDay(day ?? dubaiDate(now)),
    size: PAGE_SIZE + 1,
  };
  const sources = [
    ...moneySources,
    ...enforcementSources,
    ...messageSources,
    ...context.timelines,
  ].filter((source) => !group || source.group === group);
  const lists = await Promise.all(
    sources.map(async (source) =>
      (await source.read(context, scope, page)).map((event) => ({
        ...event,
        group: source.group,
        at: new Date(event.at).toISOString(),
      })),
    ),
  );

  const events = lists.flat().sort((a, b) => b.at.localeCompare(a.at));
  const lastAt = events.length > PAGE_SIZE ? events[PAGE_SIZE - 1]?.at : undefined;
  return {
    people,
    events: events.filter(({ at }) => at >= (lastAt ?? '')),
    nextCursor: lastAt ?? null,
  };
}
