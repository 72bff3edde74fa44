import { SECOND_MS } from '@city/domain';
import { useEffect } from 'react';
import { useAppDispatch, useIsOffline } from '../../api/index.ts';
import { useProfile } from '../auth/index.ts';
import { restoreOutbox, useQueue } from './outbox.ts';
import { sendNext } from './send-report.ts';
import { isRefused } from './unsent-report.ts';

const RETRY_MS = 15 * SECOND_MS;

/** Sends the queue whenever the server can be reached. Each change to the queue starts it afresh. */
export function useReportSender(): void {
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const isOffline = useIsOffline();
  const waitingIds = useQueue()
    .flatMap((report) => (isRefused(report) ? [] : report.id))
    .join();

  useEffect(() => void dispatch(restoreOutbox(userId)), [dispatch, userId]);

  useEffect(() => {
    if (!waitingIds || isOffline) return undefined;
    const stopper = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const attempt = async () => {
      await dispatch(sendNext(stopper.signal));
      if (!stopper.signal.aborted) timer = setTimeout(() => void attempt(), RETRY_MS);
    };
    void attempt();
    return () => {
      stopper.abort();
      clearTimeout(timer);
    };
  }, [dispatch, waitingIds, isOffline]);
}
