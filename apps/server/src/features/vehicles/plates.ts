import type { Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import type { Operand } from '../../platform/database/expressions.ts';

// The first two are for any query that joins `vehicles`.

export const plateOfVehicle = sql<Plate>`json_strip_nulls(json_build_object(
  'emirate', vehicles.plate_emirate, 'code', vehicles.plate_code, 'number', vehicles.plate_number,
  'isMotorcycle', nullif(vehicles.is_motorcycle, false)))`;

export const bearsPlate = (plate: Operand<Plate>) => sql<boolean>`(
  plate_number = ${plate}::jsonb ->> 'number' and plate_code = ${plate}::jsonb ->> 'code'
  and plate_emirate = ${plate}::jsonb ->> 'emirate' and is_motorcycle = ${plate}::jsonb ? 'isMotorcycle')`;

/** Equals the id of each vehicle that bears the plate, whoever added or has since removed it. */
export const anyVehicleWith = (plate: Operand<Plate>) =>
  sql<string>`any(array(select id from vehicles where ${bearsPlate(plate)}))`;

/** Equals the id of each user who has, or once had, the plate on their list. */
export const anyKeeperOf = (plate: Plate) =>
  sql<string>`any(array(select user_id from vehicles where ${bearsPlate(plate)}))`;

export const anyVehicleOf = (userId: string) =>
  sql<string>`any(array(select id from vehicles where user_id = ${userId}))`;

/** The plates on anyone's list that fit as much as is known of one. */
export const findPlates = (db: Database, { emirate, code, number, isMotorcycle }: Partial<Plate>) =>
  db
    .selectFrom('vehicles')
    .select(sql<Plate>`${plateOfVehicle}::jsonb`.as('plate'))
    .distinct()
    .where((eb) =>
      eb.and({
        plate_number: number,
        plate_code: code,
        plate_emirate: emirate,
        is_motorcycle: isMotorcycle,
      }),
    );
