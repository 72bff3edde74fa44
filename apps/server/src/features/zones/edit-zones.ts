import type { InputOf } from '@city/contract';
import { weeklySchedule } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { toOutcome } from '../../platform/imports/define-import.ts';
import { audit } from '../audit/index.ts';
import { checkPeriods } from './check-periods.ts';
import { describeZoneChanges } from './describe-changes.ts';
import { importZones } from './import-zones.ts';
import { parseZoneFile } from './parse-zone-file.ts';
import { readZone } from './read-zones.ts';
import { inZonesTransaction } from './zones-transaction.ts';

export function importUpload(
  { db, clock }: Context,
  staffId: string,
  bytes: Uint8Array,
  isDryRun: boolean,
) {
  const parsed = parseZoneFile(bytes);
  return inZonesTransaction(db, async (tx) => {
    const result = await importZones(tx, parsed.records, { isDryRun });
    const outcome = toOutcome(parsed, result, describeZoneChanges);
    if (isDryRun) return outcome;

    const entry = { staffId, now: clock.now(), action: 'zonesImported' as const };
    for (const { id, name } of outcome.added)
      await audit(tx, { ...entry, subject: id, details: name });
    for (const { id, changes } of outcome.changed)
      await audit(tx, { ...entry, subject: id, details: changes });
    return outcome;
  });
}

export function changeTariff(
  { db, clock }: Context,
  staffId: string,
  typedCode: string,
  {
    rateFilsPerHour,
    maxMinutes,
    schedule: given,
  }: InputOf<'PUT /v1/staff/zones/:id/tariff'>['body'],
): Promise<void> {
  return inZonesTransaction(db, async (tx) => {
    const zone = await readZone(tx, typedCode);
    const schedule = given && weeklySchedule((day) => checkPeriods(given[day]));
    const details = describeZoneChanges(zone, { ...zone, rateFilsPerHour, maxMinutes, schedule });
    if (!details.en) return;
    await tx
      .updateTable('zones')
      .set({ rate_fils_per_hour: rateFilsPerHour, max_minutes: maxMinutes, schedule })
      .where('id', '=', zone.id)
      .execute();
    await audit(tx, {
      staffId,
      now: clock.now(),
      action: 'tariffChanged',
      subject: zone.id,
      details,
    });
  });
}

export function retireZone(
  { db, clock }: Context,
  staffId: string,
  typedCode: string,
): Promise<void> {
  return inZonesTransaction(db, async (tx) => {
    const now = clock.now();
    const { id, name } = await readZone(tx, typedCode);
    await tx.updateTable('zones').set({ retired_at: now }).where('id', '=', id).execute();
    await audit(tx, { staffId, now, action: 'zoneRetired', subject: id, details: name });
  });
}
