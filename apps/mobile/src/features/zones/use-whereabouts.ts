import { msBetween, SECOND_MS, zoneAt, type Fix } from '@city/domain';
import { useIsFocused } from 'expo-router';
import { serverNow, useByServerClock } from '../../api/index.ts';
import { useFixQuery, useZonesQuery } from './queries.ts';

const REREAD_MS = 30 * SECOND_MS;
const FRESH_MS = 60 * SECOND_MS;

function useFreshFix(): Fix | undefined {
  const { data: fix } = useFixQuery(undefined, {
    skip: !useIsFocused(),
    pollingInterval: REREAD_MS,
    skipPollingIfUnfocused: true,
  });
  const isFresh = useByServerClock(
    (now) => msBetween(serverNow(fix?.takenAtMs ?? 0), now) < FRESH_MS,
  );
  return fix && isFresh ? fix : undefined;
}

/** Where the user stands, and in which zone. It never asks for permission. */
export function useWhereabouts() {
  const fix = useFreshFix();
  const { data: zones } = useZonesQuery(undefined, { skip: !fix });
  const zoneHere = fix && zones && zoneAt(zones, fix);
  return { fix, zoneHere };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
