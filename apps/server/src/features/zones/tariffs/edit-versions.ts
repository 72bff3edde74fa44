import type { InputOf } from '@city/contract';
import {
  dubaiDate,
  isZoneCode,
  localise,
  normaliseCode,
  normaliseLine,
  versionOn,
} from '@city/domain';
import type { Context } from '../../../platform/context.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { applyEdit, type Editor } from '../../../platform/edits.ts';
import { found, Refusal } from '../../../platform/refusal.ts';
import { audit } from '../../audit/index.ts';
import { checkSchedule } from '../check-periods.ts';
import { describeVersion, describeVersions } from '../describe-changes.ts';
import { inZonesTransaction } from '../zones-transaction.ts';
import { effectsOfVersions } from './effects.ts';
import { inOrder, listVersions, saveVersions, stepsRise, withdrawVersion } from './versions.ts';

type Request = Editor & InputOf<'PUT /v1/staff/tariffs/:id/versions/:firstDay'>;

/** An edit is checked against all of a tariff's versions, since each is drafted from another. */
async function readTariff(tx: Database, typedCode: string, today: string) {
  const tariffId = normaliseCode(typedCode);
  const stored = (await listVersions(tx)).filter((version) => version.tariffId === tariffId);
  const since = versionOn(stored, today)?.firstDay ?? today;
  const live = stored.filter(({ firstDay }) => firstDay >= since);
  return { tariffId, stored, current: live.length > 0 ? describeVersions(live) : undefined };
}

export function saveVersion({ db, clock }: Context, request: Request) {
  const { staffId, params, body } = request;
  return inZonesTransaction(db, async (tx) => {
    const now = clock.now();
    const { tariffId, stored, current } = await readTariff(tx, params.id, dubaiDate(now));
    const name = localise((locale) => normaliseLine(body.name[locale]));
    const prices = inOrder(body.prices);
    if (!isZoneCode(tariffId) || !name.en || !name.ar || !stepsRise(prices))
      throw new Refusal('invalidTariff');
    const { firstDay } = params;
    if (firstDay < dubaiDate(now)) throw new Refusal('tariffDayPassed');

    const schedule = checkSchedule(body.schedule);
    const after = { ...body, tariffId, firstDay, name, prices, schedule };
    return applyEdit(request, {
      stored,
      current,
      effects: await effectsOfVersions(tx, { saved: [after] }, now),
      async save() {
        const details = describeVersion({ before: versionOn(stored, firstDay), after });
        if (!details.en) return;
        await saveVersions(tx, [after]);
        await audit(tx, { staffId, now, action: 'tariffChanged', subject: tariffId, details });
      },
    });
  });
}

export function callOffVersion({ db, clock }: Context, request: Omit<Request, 'body'>) {
  const { staffId, params } = request;
  return inZonesTransaction(db, async (tx) => {
    const now = clock.now();
    if (params.firstDay <= dubaiDate(now)) throw new Refusal('tariffDayPassed');
    const { tariffId: subject, stored, current } = await readTariff(tx, params.id, dubaiDate(now));
    const version = found(stored.find(({ firstDay }) => firstDay === params.firstDay));
    return applyEdit(request, {
      stored,
      current,
      effects: await effectsOfVersions(tx, { withdrawn: [version] }, now),
      async save() {
        await withdrawVersion(tx, version);
        const details = describeVersions([version]);
        await audit(tx, { staffId, now, action: 'tariffChangeCalledOff', subject, details });
      },
    });
  });
}
