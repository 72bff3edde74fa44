import type { InputOf, TariffException } from '@city/contract';
import {
  addDays,
  appliesOn,
  EARLIEST_DAY,
  localise,
  normaliseCode,
  normaliseLine,
  WEEKDAYS,
} from '@city/domain';
import type { Database } from '../../../platform/database/connection.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { checkPeriods } from '../check-periods.ts';
import { listZonePricings } from '../read-zones.ts';
import { listVersions } from '../tariffs/versions.ts';

/** The codes that an exception may name. With any other it would silently do nothing. */
export async function readTargets(db: Database, now: Date) {
  const zones = await listZonePricings(db, now);
  return {
    zones: new Set(zones.map(({ id }) => id)),
    scheduledZones: new Set(zones.filter(({ isScheduled }) => isScheduled).map(({ id }) => id)),
    tariffs: new Set((await listVersions(db)).map(({ tariffId }) => tariffId)),
  };
}

export type Targets = Awaited<ReturnType<typeof readTargets>>;

export const fallsOnADay = (dates: Pick<TariffException, 'firstDay' | 'lastDay' | 'days'>) =>
  WEEKDAYS.some((_, index) => appliesOn(dates, addDays(dates.firstDay, index)));

const tidyCodes = (typed: string[] | null = null) =>
  typed && [...new Set(typed.map(normaliseCode))].sort();

/** An exception as typed in the console, in the form in which it is stored. */
export function checkException(
  { params, body }: Omit<InputOf<'PUT /v1/staff/tariff-exceptions/:id'>, 'query'>,
  targets: Targets,
): TariffException {
  const exception = {
    ...body,
    id: params.id,
    name: localise((locale) => normaliseLine(body.name[locale])),
    days: body.days ? WEEKDAYS.filter((day) => body.days?.includes(day)) : null,
    periods: body.periods && checkPeriods(body.periods),
    events: checkPeriods(body.events ?? []),
    zoneIds: tidyCodes(body.zoneIds),
    tariffIds: tidyCodes(body.tariffIds),
  };
  const { name, firstDay, periods, events, zoneIds, tariffIds } = exception;
  const hasHours = periods !== null || events.length > 0;
  if (!name.en || !name.ar || !hasHours || firstDay < EARLIEST_DAY || !fallsOnADay(exception))
    throw new Refusal('invalidException');

  const zoneId = zoneIds?.find((id) => !targets[periods ? 'scheduledZones' : 'zones'].has(id));
  if (zoneId !== undefined)
    throw new Refusal(periods ? 'zoneNotScheduled' : 'zoneNotFound', { zoneId });
  const tariffId = tariffIds?.find((id) => !targets.tariffs.has(id));
  if (tariffId !== undefined) throw new Refusal('tariffNotFound', { tariffId });
  return exception;
}
