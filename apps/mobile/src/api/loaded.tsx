import { asFailure, isUnanswered, serverNow, useNow } from '@city/client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { commonTexts, useFormat, useTexts } from '../i18n/index.ts';
import {
  DeadLink,
  EmptyState,
  LinkButton,
  ListRow,
  Notice,
  Pinned,
  Skeleton,
} from '../ui/index.ts';
import { SLOW_MS } from './catch-up.ts';
import { useIsOffline } from './connection-slice.ts';
import { useFailureText } from './failure-texts.ts';
import { hasWrittenSince } from './last-write.ts';
import { readTimeOf } from './saved-copies.ts';

interface Props<T> {
  query: {
    currentData?: T;
    error?: unknown;
    startedTimeStamp?: number;
    fulfilledTimeStamp?: number;
    isFetching?: boolean;
    hasNextPage?: boolean;
    refetch(): unknown;
  };
  /** What is known of the record from elsewhere, for when it cannot be read. */
  fallback?: ReactNode;
  /** For one row among a form's others. */
  asRow?: boolean;
  children: (data: T) => ReactNode;
}

/** What a read is told when its link names no record, or is not even well formed. */
const NO_SUCH_RECORD = ['notFound', 'invalidRequest'];

/** A read inside another does not say again that the screen is out of date. */
const IsDatedContext = createContext(false);

/** Counts from the start of the read, which can be before this screen opened. */
function useIsSlow(isWaiting: boolean, startedAtMs: number | undefined) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const waitedMs = startedAtMs ? Date.now() - startedAtMs : 0;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS - waitedMs);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting, startedAtMs]);
  return isWaiting && isSlow;
}

/** The loading, failed and offline states of any read. The caller adds the empty and full ones. */
export function Loaded<T>({ query, asRow, fallback, children }: Props<T>) {
  const data = query.currentData;
  const error = useIsOffline() ? { code: 'offline' } : query.error;
  const readAtMs = readTimeOf(query);
  const isDated = use(IsDatedContext);
  const { isFetching = false, fulfilledTimeStamp: answeredAtMs } = query;
  const isAwaitingNewer = useSelector(
    (state) => isFetching && (!answeredAtMs || hasWrittenSince(state, answeredAtMs)),
  );
  const isSlow = useIsSlow(data !== undefined && isAwaitingNewer, query.startedTimeStamp);
  const isOld = Boolean(error) || isSlow;

  if (data !== undefined) {
    return (
      <>
        {isOld && readAtMs && !asRow && !isDated ? (
          <AsOf readAtMs={readAtMs} error={error} isPartial={query.hasNextPage} />
        ) : null}
        <IsDatedContext value={isDated || isOld}>{children(data)}</IsDatedContext>
      </>
    );
  }
  if (error && NO_SUCH_RECORD.includes(asFailure(error).code)) return <DeadLink />;
  if (error && fallback) return fallback;
  return <NotLoaded error={error} asRow={asRow} onRetry={() => query.refetch()} />;
}

interface NotLoadedProps {
  error: unknown;
  asRow?: boolean;
  onRetry: () => unknown;
}

/** Still loading, unless there is an error. */
export function NotLoaded({ error, asRow, onRetry }: NotLoadedProps) {
  const t = useTexts(commonTexts);
  const explain = useFailureText();
  if (!error) return <Skeleton asRow={asRow} />;
  const retry = { label: t.tryAgain, onPress: () => void onRetry() };
  if (asRow) return <ListRow detail={explain(error)} trailing={<LinkButton {...retry} />} />;
  return (
    // It may stand in place of a list or a map, where nothing else scrolls.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
    >
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t.notLoaded}
        hint={explain(error)}
        action={retry}
      />
    </ScrollView>
  );
}

function AsOf({
  readAtMs,
  error,
  isPartial,
}: {
  readAtMs: number;
  error: unknown;
  isPartial?: boolean;
}) {
  const t = useTexts(commonTexts);
  const moment = useFormat().moment(serverNow(readAtMs), useNow());
  const asOf = isUnanswered(asFailure(error)) ? t.offlineAsOf(moment) : t.staleAsOf(moment);
  return (
    <Pinned>
      {error ? (
        <Notice
          tone="warning"
          icon={WifiOff}
          text={isPartial ? `${asOf} ${t.partialList}` : asOf}
        />
      ) : (
        <Notice tone="muted" text={t.updatingAsOf(moment)} />
      )}
    </Pinned>
  );
}
