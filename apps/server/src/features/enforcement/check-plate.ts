import { randomUUIDv7 } from 'node:crypto';
import type { InputOf, PlateCheck } from '@city/contract';
import { addMinutes, isPlate, normaliseCode, normalisePlate, type Plate } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { askTogether } from '../../platform/database/ask-together.ts';
import { compileOnce, type Params } from '../../platform/database/compile-once.ts';
import { Refusal } from '../../platform/refusal.ts';
import { anyVehicleWith } from '../vehicles/index.ts';
import { tariffOfZone } from '../zones/index.ts';
import { freeHoursFrom, lastsPast, RECENT_MINUTES, verdictOf, type Finding } from './cover.ts';
import type { EnforcementParts } from './parts.ts';

type Sighting = InputOf<'POST /v1/enforcement/checks'>['body'];
type Check = Sighting & { id: string; checkerId: string; now: Date };

const recentSince = (now: Expression<Date>) =>
  sql<Date>`(${now} - ${sql.lit(RECENT_MINUTES)} * interval '1 minute')`;

/**
 * One statement asks every source and records what they said. An unknown zone gives no row, and
 * nor does a retired one with no cover, since nobody could have paid there.
 */
const compileChecks = ({ covers, paymentsUnderWay }: EnforcementParts) =>
  compileOnce((db, { checksJson }: Params<{ checksJson: string }>) => {
    const now = sql<Date>`asked.now`;
    const [plate, zoneId] = [sql<Plate>`asked.plate`, sql<string>`asked."zoneId"`];
    const question = {
      plate,
      zoneId,
      now,
      since: recentSince(now),
      anyVehicleId: anyVehicleWith(plate),
    };
    // A permit's kind is kept only where the bay made it matter.
    const answers = covers.map(
      (source) => sql`select jsonb_build_object(
        'kind', kind, 'from', "from", 'until', until, 'zoneId', cover."zoneId",
        'allowsAccessibleBay', "allowsAccessibleBay" and "isInAccessibleBay" is true)
        from ${source(db, question)} cover`,
    );
    const payments = paymentsUnderWay.map((source) => sql`exists ${source(db, question)}`);
    return db
      .insertInto('plate_checks')
      .columns([
        'id',
        'zone_id',
        'checker_id',
        'plate',
        'checked_at',
        'covers',
        'is_payment_under_way',
      ])
      .expression(
        sql`select asked.id, zones.id, "checkerId", plate, ${now}, to_jsonb(covers), ${sql.join(payments, sql` or `)}
          from jsonb_to_recordset(${checksJson}) asked (id uuid, "checkerId" uuid, plate jsonb,
              "zoneId" text, "isInAccessibleBay" boolean, now timestamptz),
            lateral (select id, retired_at, array(${sql.join(answers, sql` union all `)}) as covers
              from zones where id = ${zoneId} limit 1) zones
          where retired_at is null
            or ${now} < any(select (cover ->> 'until')::timestamptz from unnest(covers) cover
              where coalesce(cover ->> 'zoneId', zones.id) = zones.id)`,
      )
      .returning((eb) => [
        'id',
        'reference',
        'covers',
        'is_payment_under_way as isPaymentUnderWay',
        eb
          .selectFrom('zones')
          .select(tariffOfZone(recentSince(eb.ref('checked_at'))).as('tariff'))
          .whereRef('zones.id', '=', 'zone_id')
          .as('tariff'),
      ]);
  });

export function createPlateCheck(context: Context & EnforcementParts) {
  const { db, clock } = context;
  const insertChecks = compileChecks(context);
  const record = askTogether(async (checks: Check[]) => {
    const rows = await insertChecks(db, { checksJson: JSON.stringify(checks) });
    return checks.map(({ id }) => rows.find((row) => row.id === id));
  });

  return async (checkerId: string, typed: Sighting): Promise<PlateCheck> => {
    if (!isPlate(typed.plate)) throw new Refusal('invalidPlate');
    const asked = { plate: normalisePlate(typed.plate), zoneId: normaliseCode(typed.zoneId) };
    const [id, now] = [randomUUIDv7(), clock.now()];

    const { isInAccessibleBay } = typed;
    const check = await record({ ...asked, isInAccessibleBay, id, checkerId, now });
    if (!check?.tariff) throw new Refusal('zoneNotFound', { zoneId: asked.zoneId });

    const covers: Finding[] = [
      ...check.covers,
      ...freeHoursFrom(check.tariff, addMinutes(now, -RECENT_MINUTES), RECENT_MINUTES + 1),
    ];
    // Patrols keep to paid hours, so this second statement is rare.
    if (covers.length > check.covers.length) {
      await db
        .updateTable('plate_checks')
        .set({ covers: JSON.stringify(covers) })
        .where('id', '=', id)
        .execute();
    }
    return {
      id,
      reference: check.reference,
      checkedAt: now.toISOString(),
      ...asked,
      ...verdictOf(covers, asked.zoneId, now),
      isPaymentUnderWay: check.isPaymentUnderWay,
      ...(isInAccessibleBay && {
        isAccessibleBayAllowed: covers
          .filter(lastsPast(now))
          .some((cover) => cover.allowsAccessibleBay),
      }),
    };
  };
}
