import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { anyVehicleWith } from './plates.ts';

/** Everyone who has added the plate, whether or not the vehicle is theirs. */
export const selectDrivers = (db: Database, plate: Plate) =>
  db.selectFrom('vehicles').select('user_id').where('id', '=', anyVehicleWith(plate));

/** The users under whom the registry last listed any of these plates. */
export async function listOwnerIds(db: Database, plates: Plate[]): Promise<string[]> {
  const owners = await db
    .selectFrom('registrations')
    .select('user_id')
    .where(
      'plate',
      '=',
      sql<Plate>`any(array(select jsonb_array_elements(${JSON.stringify(plates)})))`,
    )
    .execute();
  return owners.map(({ user_id }) => user_id);
}

/** For when the registry has given some vehicles' expiries. They give way to a later word. */
export async function saveExpiries(
  db: Database,
  userId: string,
  expiries: { plate: Plate; expiry: string }[],
  askedAt: Date,
): Promise<void> {
  await sql`
    update registrations set expiry = given.expiry, owned_as_of = ${askedAt}
    from jsonb_to_recordset(${JSON.stringify(expiries)}) as given (plate jsonb, expiry date)
    where user_id = ${userId} and registrations.plate = given.plate
      and registrations.expiry <> given.expiry and owned_as_of <= ${askedAt}
  `.execute(db);
}
