import { isDeepStrictEqual } from 'node:util';
import type { Zone } from '@city/contract';
import type { Database } from '../../platform/database/connection.ts';
import { counted, ifAny } from '../../platform/edits.ts';
import type { Change } from '../../platform/imports/importer.ts';
import { countPermits, countRunningSessions } from './count-dependents.ts';
import { EFFECTS } from './effect-texts.ts';

const pricingOf = (zone: Zone) => [
  zone.tariffId,
  zone.rateFilsPerHour,
  zone.maxMinutes,
  zone.schedule,
];

export async function effectsOnZones(tx: Database, changes: Change<Zone>[], now: Date) {
  const edits = changes.flatMap(({ before, after }) => (before ? { before, after } : []));
  if (edits.length === 0) return [];

  const count = (has: (zone: Zone) => unknown) =>
    edits.filter(({ before, after }) => has(before) && !has(after)).length;
  const repriced = edits
    .filter(({ before, after }) => !isDeepStrictEqual(pricingOf(before), pricingOf(after)))
    .map(({ before }) => before);
  const [named, own] = [
    repriced.filter((zone) => zone.tariffId),
    repriced.filter((zone) => !zone.tariffId),
  ];
  const [leaving, unscheduled] = [count((zone) => zone.tariffId), count((zone) => zone.schedule)];
  return [
    counted(EFFECTS.repriced, repriced.length),
    ...ifAny(EFFECTS.leaveTariff, leaving),
    ...ifAny(EFFECTS.loseSchedule, unscheduled),
    ...ifAny(EFFECTS.sessionsKeepPrice, await countRunningSessions(tx, named, now)),
    ...ifAny(EFFECTS.sessionsKeepTime, await countRunningSessions(tx, own, now)),
  ];
}

export async function effectsOfRetiring(tx: Database, zone: Zone, now: Date) {
  const { granted, applied } = await countPermits(tx, zone.id, now);
  return [
    counted(EFFECTS.permits, granted),
    ...ifAny(EFFECTS.applications, applied),
    ...ifAny(EFFECTS.sessionsRunOn, await countRunningSessions(tx, [zone], now)),
  ];
}
