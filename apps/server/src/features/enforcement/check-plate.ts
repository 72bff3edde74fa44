import type { PlateCheck } from '@city/contract';
import { addMinutes, isPlate, normaliseCode, normalisePlate, type Plate } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Context } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import { tariffOfZone } from '../zones/index.ts';
import { freeHoursSince, RECENT_MINUTES, verdictOf, type CoverSource } from './cover.ts';

type Check = { checkerId: string; plate: Plate; zoneId: string; since: Date; now: Date };

/** One statement asks every source and records what they said. An unknown zone gives no row. */
const compileCheck = (sources: CoverSource[]) =>
  compileOnce((db, { checkerId, plate, zoneId, since, now }: Check) => {
    const anyVehicleId = sql<string>`any(array(
      select id from vehicles where plate_number = ${plate}::jsonb ->> 'number'
        and plate_code = ${plate}::jsonb ->> 'code' and plate_emirate = ${plate}::jsonb ->> 'emirate'))`;
    const answers = sources.map(
      (source) =>
        sql`select to_jsonb(cover) from ${source(db, { anyVehicleId, zoneId, since, now })} cover`,
    );
    const covers = sql`to_jsonb(array(${sql.join(answers, sql` union all `)}))`;
    const zone = db.selectFrom('zones').where('zones.id', '=', zoneId);

    return db
      .insertInto('plate_checks')
      .columns(['zone_id', 'checker_id', 'plate', 'checked_at', 'covers'])
      .expression(
        zone.select((eb) => [
          'zones.id',
          eb.val(checkerId).as('checker_id'),
          eb.val(plate).as('plate'),
          eb.val(now).as('checked_at'),
          covers.as('covers'),
        ]),
      )
      .returning(['id', 'covers', zone.select(tariffOfZone(since).as('tariff')).as('tariff')]);
  });

export function createPlateCheck({ db, clock }: Context, sources: CoverSource[]) {
  const recordCheck = compileCheck(sources);

  return async (checkerId: string, typed: Pick<Check, 'plate' | 'zoneId'>): Promise<PlateCheck> => {
    if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
    const asked = { plate: normalisePlate(typed.plate), zoneId: normaliseCode(typed.zoneId) };
    const now = clock.now();
    const since = addMinutes(now, -RECENT_MINUTES);

    const [check] = await recordCheck(db, { ...asked, checkerId, since, now });
    if (!check?.tariff) throw new Refusal('zoneNotFound', { zoneId: asked.zoneId });

    const covers = [...check.covers, ...freeHoursSince(check.tariff, since)];
    // Patrols keep to paid hours, so this second statement is rare.
    if (covers.length > check.covers.length) {
      await db
        .updateTable('plate_checks')
        .set({ covers: JSON.stringify(covers) })
        .where('id', '=', check.id)
        .execute();
    }
    return { id: check.id, checkedAt: now.toISOString(), ...asked, ...verdictOf(covers, now) };
  };
}
