import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { openCase } from '../cases/index.ts';
import { readNationalId } from '../profile/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import type { PermitsContext } from './context.ts';
import { permitAsOf, readPermit, selectSummaries } from './read-permits.ts';

const FORMER_VEHICLES_SHOWN = 5;

type Opening = { id: string; staffId: string };

const listFormerVehicles = (db: Database, id: string) =>
  db
    .selectFrom('permit_former_vehicles as turn')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .select((eb) => [plateOfVehicle.as('plate'), isoText(eb.ref('until')).as('until')])
    .where('permit_id', '=', id)
    .orderBy('turn.id', 'desc')
    .limit(sql.lit(FORMER_VEHICLES_SHOWN))
    .execute();

export async function openApplication(context: PermitsContext, opening: Opening) {
  const [{ db }, { id }, now] = [context, opening, context.clock.now()];
  const { userId, case: opened } = await openCase(context, 'permit', opening);
  const [permit, nationalId, formerVehicles, { renewsId, wasConfirmed }] = await Promise.all([
    readPermit(db, { userId, id }, now),
    readNationalId(context, userId),
    listFormerVehicles(db, id),
    db
      .selectFrom('permits')
      .select(['renews_id as renewsId', 'was_confirmed as wasConfirmed'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  ]);
  const earlier =
    renewsId &&
    (await selectSummaries(db, { userId, now }).where('id', '=', renewsId).executeTakeFirst());
  const renews = earlier ? permitAsOf(earlier, now) : null;
  return { case: opened, permit, nationalId, wasConfirmed, renews, formerVehicles };
}
