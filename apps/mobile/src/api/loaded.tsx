import { asFailure, serverNow } from '@city/client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { commonTexts, useFormat, useTexts } from '../i18n/index.ts';
import { EmptyState, Notice, Skeleton } from '../ui/index.ts';
import { useFailureText } from './failure-texts/index.ts';

interface Props<T> {
  query: { currentData?: T; error?: unknown; fulfilledTimeStamp?: number; refetch(): unknown };
  children: (data: T) => ReactNode;
}

/** The loading, failed and offline states of any read. The caller adds the empty and full ones. */
export function Loaded<T>({ query, children }: Props<T>) {
  const t = useTexts(commonTexts);
  const explain = useFailureText();
  const { currentData: data, error, fulfilledTimeStamp } = query;

  if (data !== undefined) {
    return (
      <>
        {error && fulfilledTimeStamp ? <AsOf readAtMs={fulfilledTimeStamp} error={error} /> : null}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton />;
  const retry = { label: t.tryAgain, onPress: () => void query.refetch() };
  return <EmptyState icon={CloudOff} title={t.notLoaded} hint={explain(error)} action={retry} />;
}

function AsOf({ readAtMs, error }: { readAtMs: number; error: unknown }) {
  const t = useTexts(commonTexts);
  const moment = useFormat().moment(serverNow(readAtMs), serverNow());
  const isOffline = ['offline', 'timedOut'].includes(asFailure(error).code);
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      text={isOffline ? t.offlineAsOf(moment) : t.staleAsOf(moment)}
    />
  );
}
