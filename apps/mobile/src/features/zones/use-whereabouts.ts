import { addMs, hasPassed, SECOND_MS, zoneAt, type Fix } from '@city/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useByServerClock } from '../../api/index.ts';
import { useDevice } from '../../device/index.ts';
import { useZonesQuery } from './queries.ts';

const REREAD_MS = 30 * SECOND_MS;
const FRESH_MS = 60 * SECOND_MS;

function useFreshFix(): Fix | undefined {
  const { position } = useDevice();
  const isFocused = useIsFocused();
  const [fix, setFix] = useState<Fix & { staleAt: Date }>();

  useEffect(() => {
    if (!isFocused) return undefined;
    const read = async () => {
      if (AppState.currentState === 'background') return;
      const reading = await position.readIfAllowed();
      if (reading.status === 'found')
        setFix({ ...reading, staleAt: addMs(new Date(), FRESH_MS - reading.ageMs) });
    };
    void read();
    const timer = setInterval(() => void read(), REREAD_MS);
    const subscription = AppState.addEventListener('change', () => void read());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isFocused, position]);

  // A fix is dated by the phone's own clock.
  const isFresh = useByServerClock(() => fix !== undefined && !hasPassed(fix.staleAt, new Date()));
  return isFresh ? fix : undefined;
}

/** Where the user stands, and in which zone. It never asks for permission. */
export function useWhereabouts() {
  const fix = useFreshFix();
  const { data: zones } = useZonesQuery(undefined, { skip: !fix });
  const zoneHere = useMemo(() => fix && zones && zoneAt(zones, fix), [fix, zones]);
  return { fix, zoneHere };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
