import { randomUUIDv7 } from 'node:crypto';
import type { PlateCheck } from '@city/contract';
import { addMinutes, isPlate, normaliseCode, normalisePlate, type Plate } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import { Refusal } from '../../platform/refusal.ts';
import { tariffOfZone } from '../zones/index.ts';
import { freeHoursSince, RECENT_MINUTES, verdictOf } from './cover.ts';
import type { CoverSource } from './parts.ts';

type Sighting = { plate: Plate; zoneId: string };
type Check = Plate & Sighting & { id: string; checkerId: string; since: Date; now: Date };

/**
 * One statement asks every source and records what they said. An unknown zone gives no row, and
 * nor does a retired one with no cover, since nobody could have paid there.
 */
const compileCheck = (sources: CoverSource[]) =>
  compileOnce(
    (db, { id, checkerId, plate, emirate, code, number, zoneId, since, now }: Params<Check>) => {
      const anyVehicleId = sql<string>`any(array(
        select id from vehicles where plate_number = ${number} and plate_code = ${code} and plate_emirate = ${emirate}))`;
      const answers = sources.map(
        (source) =>
          sql`select to_jsonb(cover) from ${source(db, { anyVehicleId, zoneId, since, now })} cover`,
      );
      return db
        .insertInto('plate_checks')
        .columns(['id', 'zone_id', 'checker_id', 'plate', 'checked_at', 'covers'])
        .expression(
          sql`select ${id}, zones.id, ${checkerId}, ${plate}, ${now}, to_jsonb(covers)
          from (select id, retired_at, array(${sql.join(answers, sql` union all `)}) as covers
            from zones where id = ${zoneId} limit 1) zones
          where retired_at is null or ${now} < any(select (cover ->> 'until')::timestamptz from unnest(covers) cover)`,
        )
        .returning((eb) => [
          'covers',
          eb
            .selectFrom('zones')
            .select(tariffOfZone(since).as('tariff'))
            .whereRef('zones.id', '=', 'zone_id')
            .as('tariff'),
        ]);
    },
  );

export function createPlateCheck({ db, clock }: Context, sources: CoverSource[]) {
  const insertCheck = compileCheck(sources);

  return async (checkerId: string, typed: Sighting): Promise<PlateCheck> => {
    if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
    const asked = { plate: normalisePlate(typed.plate), zoneId: normaliseCode(typed.zoneId) };
    const [id, now] = [randomUUIDv7(), clock.now()];

    const since = addMinutes(now, -RECENT_MINUTES);
    const [check] = await insertCheck(db, { ...asked, ...asked.plate, id, checkerId, since, now });
    if (!check?.tariff) throw new Refusal('zoneNotFound', { zoneId: asked.zoneId });

    const covers = [...check.covers, ...freeHoursSince(check.tariff, since)];
    // Patrols keep to paid hours, so this second statement is rare.
    if (covers.length > check.covers.length) {
      await db
        .updateTable('plate_checks')
        .set({ covers: JSON.stringify(covers) })
        .where('id', '=', id)
        .execute();
    }
    return { id, checkedAt: now.toISOString(), ...asked, ...verdictOf(covers, now) };
  };
}
