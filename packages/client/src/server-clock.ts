import { hasPassed, MINUTE_MS, SECOND_MS, type Instant } from '@city/domain';
import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

/** A phone's clock can be wrong by hours, and an inspector goes by the server's. */
let offsetMs = 0;

/** It jumps when the device's clock is set, and also when the device sleeps, which stops the steady one. */
const clockGapMs = () => Date.now() - performance.now();
const isSteadySince = (gapMs: number) => Math.abs(clockGapMs() - gapMs) < 2 * SECOND_MS;
let gapAtLastAnswerMs = Infinity;

/** False from a start, a sleep or a changed clock until the server next answers. `serverNow` is then a guess. */
export const isServerTimeKnown = () => isSteadySince(gapAtLastAnswerMs);

export function guessClockOffset(savedMs: number): void {
  if (!isServerTimeKnown()) offsetMs = savedMs;
}

/**
 * Call it as a request leaves, and what it returns with the reply's time. The server read its clock
 * somewhere between the two, so a slow reply moves ours only as far as it proves ours wrong.
 */
export function expectServerTime() {
  const [sentAtMs, gapMs] = [Date.now(), clockGapMs()];
  return (time: string): void => {
    if (!isSteadySince(gapMs)) return;
    const serverMs = Date.parse(time);
    offsetMs = Math.min(Math.max(offsetMs, serverMs - Date.now()), serverMs - sentAtMs);
    gapAtLastAnswerMs = gapMs;
  };
}

/** For effects and handlers. What is drawn asks `useNow`, or the React Compiler keeps its first answer. */
export const serverNow = (deviceTimeMs = Date.now()) => new Date(deviceTimeMs + offsetMs);

const followers = new Set<() => void>();
let timer: ReturnType<typeof setInterval>;

function subscribe(onTick: () => void) {
  if (followers.size === 0) timer = setInterval(() => followers.forEach((tell) => tell()), TICK_MS);
  followers.add(onTick);
  return () => {
    followers.delete(onTick);
    if (followers.size === 0) clearInterval(timer);
  };
}

/** Follows the server's time, and renders the component again only when the answer changes. */
export function useByServerClock<T extends string | number | boolean>(
  answerAt: (now: Date) => T,
): T {
  return useSyncExternalStore(subscribe, () => answerAt(serverNow()));
}

/** The server's time, rounded down to whole periods. */
export function useNow(periodMs = MINUTE_MS): Date {
  return new Date(useByServerClock((now) => now.getTime() - (now.getTime() % periodMs)));
}

export function useHasPassed(deadline: Instant): boolean {
  return useByServerClock((now) => isServerTimeKnown() && hasPassed(deadline, now));
}

export const useIsServerTimeKnown = () => useByServerClock(isServerTimeKnown);
