import type { InputOf } from '@city/contract';
import { normaliseCode, withoutOutline } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { applyEdit, type Editor } from '../../platform/edits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { checkSchedule } from './check-periods.ts';
import { describeZone } from './describe-changes.ts';
import { effectsOfRetiring, effectsOnZones } from './effects.ts';
import { saveZones } from './import-zones.ts';
import { readZone, readZones } from './read-zones.ts';
import { readPricings, type Pricing } from './tariffs/versions.ts';
import { inZonesTransaction } from './zones-transaction.ts';

async function reprice(tx: Database, editor: Editor, codes: string[], pricing: Pricing, now: Date) {
  const { staffId } = editor;
  const zones = await readZones(tx, codes, now);
  const changes = zones.map((before) => ({ before, after: { ...before, ...pricing } }));
  const [only] = zones.length === 1 ? zones : [];
  return applyEdit(editor, {
    stored: zones.map(withoutOutline),
    current: only && describeZone({ after: only }),
    effects: await effectsOnZones(tx, changes, now),
    async save() {
      const repriced = changes.map(({ after }) => after);
      await saveZones(tx, repriced);
      for (const change of changes) {
        const [subject, details] = [change.after.id, describeZone(change)];
        if (details.en)
          await audit(tx, { staffId, now, action: 'tariffChanged', subject, details });
      }
    },
  });
}

export function setOwnRate(
  { db, clock }: Context,
  request: Editor & InputOf<'PUT /v1/staff/zones/:id/tariff'>,
) {
  const { params, body } = request;
  return inZonesTransaction(db, (tx) => {
    const pricing = { ...body, tariffId: null, schedule: checkSchedule(body.schedule) };
    return reprice(tx, request, [params.id], pricing, clock.now());
  });
}

export function assignTariff(
  { db, clock }: Context,
  request: Editor & InputOf<'POST /v1/staff/tariffs/:id/zones'>,
) {
  return inZonesTransaction(db, async (tx) => {
    const [tariffId, now] = [normaliseCode(request.params.id), clock.now()];
    const pricing = (await readPricings(tx, now)).get(tariffId);
    if (!pricing) throw new Refusal('tariffNotFound', { tariffId });
    return reprice(tx, request, request.body.zoneIds, pricing, now);
  });
}

export function retireZone(
  { db, clock }: Context,
  request: Editor & InputOf<'DELETE /v1/staff/zones/:id'>,
) {
  return inZonesTransaction(db, async (tx) => {
    const [{ staffId, params }, now] = [request, clock.now()];
    const zone = await readZone(tx, params.id, now);
    const { id, name } = zone;
    return applyEdit(request, {
      stored: [withoutOutline(zone)],
      current: describeZone({ after: zone }),
      effects: await effectsOfRetiring(tx, zone, now),
      async save() {
        await tx.updateTable('zones').set({ retired_at: now }).where('id', '=', id).execute();
        await audit(tx, { staffId, now, action: 'zoneRetired', subject: id, details: name });
      },
    });
  });
}
