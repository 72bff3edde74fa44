import { useEffect, useEffectEvent } from 'react';
import { useIsOffline } from './connection-slice.ts';

/** Tries at once, and again a pause after each try, for as long as it is wanted and the server can be reached. */
export function useRetryWhile(
  isWanted: boolean,
  pauseMs: number,
  work: () => PromiseLike<unknown>,
): void {
  const isDue = !useIsOffline() && isWanted;
  const run = useEffectEvent(work);

  useEffect(() => {
    if (!isDue) return undefined;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attempt = async () => {
      await Promise.allSettled([run()]);
      if (!isStopped) timer = setTimeout(() => void attempt(), pauseMs);
    };
    void attempt();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isDue, pauseMs]);
}
