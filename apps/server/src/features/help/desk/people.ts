import type { DeskPerson } from '@city/contract';
import { plateKey, type Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { selectPeople } from '../../profile/index.ts';
import { plateOfVehicle, selectVehicles } from '../../vehicles/index.ts';

export const MOST_FOUND = 20;

export const listPeople = (db: Database, anyUserId: Expression<string>): Promise<DeskPerson[]> =>
  selectPeople(db)
    .select((eb) =>
      jsonArrayFrom(
        selectVehicles(db, { userId: eb.ref('users.id') })
          .clearSelect()
          .select([
            plateOfVehicle.as('plate'),
            sql<boolean>`make is not null`.as('isRegisteredOwner'),
          ]),
      ).as('vehicles'),
    )
    .where('users.id', '=', anyUserId)
    .orderBy('search_name')
    .limit(sql.lit(MOST_FOUND))
    .execute();

/** A plate is what an agent typed, so the audit log gets a token that is always the same for it. */
export const tokenOfPlate = ({ encryption }: Context, plate: Plate) =>
  `plate ${encryption.fingerprint(plateKey(plate)).slice(0, 10)}`;

export const accountIdsOf = (people: DeskPerson[]) => people.map(({ id }) => id).join(', ');
