import { SECOND_MS } from '@city/domain';
import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { NotLoaded } from './api/index.ts';
import type * as deferred from './deferred.ts';
import { useDashboardQuery } from './features/dashboard/index.ts';
import { Screen } from './ui/index.ts';

type Deferred = typeof deferred;

const RETRY_MS = 3 * SECOND_MS;

let loaded: Deferred | undefined;

/** Not React's `lazy`, which keeps a failure for good, and suspends even when the code is there. */
function useDeferred(isWanted: boolean) {
  const [parts, setParts] = useState(loaded);
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (parts || !isWanted) return undefined;
    const load = () =>
      void import('./deferred.ts').then(
        (arrived) => setParts((loaded = arrived)),
        () => setHasFailed(true),
      );
    load();
    const timer = setInterval(load, RETRY_MS);
    return () => clearInterval(timer);
  }, [parts, isWanted, attempt]);

  return { parts, hasFailed, retry: () => setAttempt(attempt + 1) };
}

function WaitingScreen({ hasFailed, retry }: { hasFailed: boolean; retry: () => void }) {
  const [group] = useSegments();
  return (
    <Screen kind={group === '(tabs)' ? 'tab' : 'pushed'}>
      <NotLoaded error={hasFailed && { code: 'offline' }} onRetry={retry} />
    </Screen>
  );
}

/** A route whose code Home does not wait for. */
export const deferredScreen = (draw: (parts: Deferred) => ReactElement) =>
  function DeferredScreen() {
    const { parts, ...waiting } = useDeferred(true);
    return parts ? draw(parts) : <WaitingScreen {...waiting} />;
  };

/** Loads the rest of the app as soon as Home has something to show, so that no tap waits for it. */
export function AfterHome() {
  const { data, error } = useDashboardQuery();
  const { parts } = useDeferred(Boolean(data ?? error));
  return parts && <parts.Background />;
}
