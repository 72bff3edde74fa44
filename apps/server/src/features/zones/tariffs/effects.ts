import { isDeepStrictEqual } from 'node:util';
import { dubaiDate, versionOn, type Localised } from '@city/domain';
import type { Database } from '../../../platform/database/connection.ts';
import { counted, ifAny } from '../../../platform/edits.ts';
import { countRunningSessions } from '../count-dependents.ts';
import { EFFECTS, repricedFrom } from '../effect-texts.ts';
import { keyOf, listVersions, type NewVersion } from './versions.ts';

function chargesOn(versions: NewVersion[], tariffId: string, day: string) {
  const version = versionOn(
    versions.filter((one) => one.tariffId === tariffId),
    day,
  );
  return version && [version.prices, version.schedule, version.maxMinutes, version.capFils];
}

/** How many zones are charged otherwise from each day on which a version is saved or withdrawn. */
export async function effectsOfVersions(
  tx: Database,
  { saved = [], withdrawn = [] }: Partial<Record<'saved' | 'withdrawn', NewVersion[]>>,
  now: Date,
): Promise<Localised[]> {
  const touched = [...saved, ...withdrawn];
  const keys = new Set(touched.map(keyOf));
  const before = await listVersions(tx);
  const after = [...before.filter((version) => !keys.has(keyOf(version))), ...saved].sort((a, b) =>
    a.firstDay.localeCompare(b.firstDay),
  );
  const zones = await tx
    .selectFrom('zones')
    .select(['id', 'tariff_id'])
    .where('retired_at', 'is', null)
    .execute();

  const today = dubaiDate(now);
  const byDay = Map.groupBy(touched, ({ firstDay }) => (firstDay > today ? firstDay : today));
  const repricings = [...byDay].map(([day, versions]) => {
    const changed = versions.filter(
      ({ tariffId }) =>
        !isDeepStrictEqual(chargesOn(before, tariffId, day), chargesOn(after, tariffId, day)),
    );
    return {
      day,
      zones: zones.filter((zone) => changed.some((one) => one.tariffId === zone.tariff_id)),
    };
  });
  const later = after.filter(
    (version) =>
      !keys.has(keyOf(version)) &&
      version.firstDay > today &&
      saved.some((one) => one.tariffId === version.tariffId && one.firstDay < version.firstDay),
  );
  const repriced = repricings.flatMap((one) => one.zones);
  return [
    ...repricings.map((one) => counted(repricedFrom(one.day), one.zones.length)),
    ...ifAny(EFFECTS.unscheduledVersions, saved.filter(({ schedule }) => !schedule).length),
    ...ifAny(EFFECTS.laterVersions, later.length),
    ...ifAny(EFFECTS.sessionsKeepPrice, await countRunningSessions(tx, repriced, now)),
  ];
}
