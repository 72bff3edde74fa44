import { randomUUIDv7 } from 'node:crypto';
import type { PlateCheck } from '@city/contract';
import { addMinutes, isPlate, normaliseCode, normalisePlate, type Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { askTogether } from '../../platform/database/ask-together.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import { Refusal } from '../../platform/refusal.ts';
import { tariffOfZone } from '../zones/index.ts';
import { freeHoursSince, RECENT_MINUTES, verdictOf } from './cover.ts';
import type { CoverSource } from './parts.ts';

type Sighting = { plate: Plate; zoneId: string };
type Check = Sighting & { id: string; checkerId: string; now: Date };

const recentSince = (now: Expression<Date>) =>
  sql<Date>`(${now} - ${sql.lit(RECENT_MINUTES)} * interval '1 minute')`;

/**
 * One statement asks every source and records what they said. An unknown zone gives no row, and
 * nor does a retired one with no cover, since nobody could have paid there.
 */
const compileChecks = (sources: CoverSource[]) =>
  compileOnce((db, { checksJson }: Params<{ checksJson: string }>) => {
    const now = sql<Date>`asked.now`;
    const since = recentSince(now);
    const zoneId = sql<string>`asked."zoneId"`;
    const anyVehicleId = sql<string>`any(array(
      select id from vehicles where plate_number = asked.plate ->> 'number'
        and plate_code = asked.plate ->> 'code' and plate_emirate = asked.plate ->> 'emirate'))`;
    const answers = sources.map(
      (source) =>
        sql`select to_jsonb(cover) from ${source(db, { anyVehicleId, zoneId, since, now })} cover`,
    );

    return db
      .insertInto('plate_checks')
      .columns(['id', 'zone_id', 'checker_id', 'plate', 'checked_at', 'covers'])
      .expression(
        sql`select asked.id, zones.id, "checkerId", plate, ${now}, to_jsonb(covers)
          from jsonb_to_recordset(${checksJson}) asked (id uuid, "checkerId" uuid, plate jsonb, "zoneId" text, now timestamptz),
            lateral (select id, retired_at, array(${sql.join(answers, sql` union all `)}) as covers
              from zones where id = ${zoneId} limit 1) zones
          where retired_at is null
            or ${now} < any(select (cover ->> 'until')::timestamptz from unnest(covers) cover)`,
      )
      .returning((eb) => [
        'id',
        'covers',
        eb
          .selectFrom('zones')
          .select(tariffOfZone(recentSince(eb.ref('checked_at'))).as('tariff'))
          .whereRef('zones.id', '=', 'zone_id')
          .as('tariff'),
      ]);
  });

export function createPlateCheck({ db, clock }: Context, sources: CoverSource[]) {
  const insertChecks = compileChecks(sources);
  const record = askTogether(async (checks: Check[]) => {
    const rows = await insertChecks(db, { checksJson: JSON.stringify(checks) });
    return checks.map(({ id }) => rows.find((row) => row.id === id));
  });

  return async (checkerId: string, typed: Sighting): Promise<PlateCheck> => {
    if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
    const asked = { plate: normalisePlate(typed.plate), zoneId: normaliseCode(typed.zoneId) };
    const [id, now] = [randomUUIDv7(), clock.now()];

    const check = await record({ ...asked, id, checkerId, now });
    if (!check?.tariff) throw new Refusal('zoneNotFound', { zoneId: asked.zoneId });

    const covers = [
      ...check.covers,
      ...freeHoursSince(check.tariff, addMinutes(now, -RECENT_MINUTES)),
    ];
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
