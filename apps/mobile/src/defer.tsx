import { usePathname, useSegments } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { NotLoaded } from './api/index.ts';
import type * as deferred from './deferred.ts';
import { onDemand } from './device/index.ts';
import { useDashboardQuery } from './features/dashboard/index.ts';
import { Screen } from './ui/index.ts';

type Deferred = typeof deferred;

const useDeferred = onDemand(() => import('./deferred.ts'));

function WaitingScreen({ hasFailed, retry }: { hasFailed: boolean; retry: () => void }) {
  const [group] = useSegments();
  return (
    <Screen kind={group === '(tabs)' ? 'tab' : 'pushed'}>
      <NotLoaded error={hasFailed && { code: 'offline' }} onRetry={retry} />
    </Screen>
  );
}

/** A route whose code Home does not wait for. */
export const deferredScreen = (draw: (code: Deferred) => ReactElement) =>
  function DeferredScreen() {
    const { code, ...waiting } = useDeferred(true);
    const screen = useMemo(() => code && draw(code), [code]);
    return screen ?? <WaitingScreen {...waiting} />;
  };

/** Loads the rest of the app once Home has something to show or is out of sight, so that no tap waits. */
export function AfterHome() {
  const { data, error } = useDashboardQuery();
  const isElsewhere = usePathname() !== '/';
  const { code } = useDeferred(isElsewhere || Boolean(data ?? error));
  return useMemo(() => code && <code.Background />, [code]);
}
