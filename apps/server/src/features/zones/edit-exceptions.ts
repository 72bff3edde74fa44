import type { TariffException } from '@city/contract';
import { localise, normaliseCode, normaliseLine } from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { checkPeriods } from './check-periods.ts';
import { describeException } from './describe-changes.ts';
import { listExceptions, listScheduledZones, saveExceptions } from './import-exceptions.ts';
import { inZonesTransaction } from './zones-transaction.ts';

export function saveException(
  { db, clock }: Context,
  staffId: string,
  typed: TariffException,
): Promise<void> {
  return inZonesTransaction(db, async (tx) => {
    const name = localise((locale) => normaliseLine(typed.name[locale]));
    if (!name.en || !name.ar || typed.firstDay < '2000' || typed.lastDay < typed.firstDay)
      throw new Refusal('invalidException');

    const zoneIds = typed.zoneIds && [...new Set(typed.zoneIds.map(normaliseCode))].sort();
    const scheduled = await listScheduledZones(tx);
    const stray = zoneIds?.find((zoneId) => !scheduled.has(zoneId));
    if (stray !== undefined) throw new Refusal('zoneNotScheduled', { zoneId: stray });

    const exception = { ...typed, name, zoneIds, periods: checkPeriods(typed.periods) };
    await saveExceptions(tx, [exception]);
    await audit(tx, {
      staffId,
      now: clock.now(),
      action: 'holidaySaved',
      subject: '',
      details: describeException(exception),
    });
  });
}

export function removeException(
  { db, clock }: Context,
  staffId: string,
  id: string,
): Promise<void> {
  return inZonesTransaction(db, async (tx) => {
    const details = describeException(
      found((await listExceptions(tx)).find((one) => one.id === id)),
    );
    await tx.deleteFrom('tariff_exceptions').where('id', '=', id).execute();
    await audit(tx, { staffId, now: clock.now(), action: 'holidayRemoved', subject: '', details });
  });
}
