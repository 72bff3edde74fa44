import { hasPassed, SECOND_MS, type Instant } from '@city/domain';
import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

/** A phone's clock can be wrong by hours, and an inspector goes by the server's. */
let offsetMs = 0;

export function setServerTime(time: string): void {
  const measuredMs = Date.parse(time) - Date.now();
  // Smaller differences are the network's jitter, and would make the countdown stutter.
  if (Math.abs(measuredMs - offsetMs) > SECOND_MS) offsetMs = measuredMs;
}

export const serverNow = (deviceTimeMs = Date.now()) => new Date(deviceTimeMs + offsetMs);

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Follows the server's time, and renders the component again only when the answer changes. */
export function useByServerClock<T extends string | number | boolean>(
  answerAt: (now: Date) => T,
): T {
  return useSyncExternalStore(subscribe, () => answerAt(serverNow()));
}

/** The server's time, rounded down to whole periods. */
export function useNow(periodMs: number): Date {
  return new Date(useByServerClock((now) => now.getTime() - (now.getTime() % periodMs)));
}

export function useHasPassed(deadline: Instant): boolean {
  return useByServerClock((now) => hasPassed(deadline, now));
}
