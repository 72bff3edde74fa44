import { SECOND_MS } from '@city/domain';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../../api/index.ts';
import { licenceChanged, useRenewalQuery } from './queries.ts';

const POLL_MS = 3 * SECOND_MS;

/** Follows a renewal until the registry has decided, and then has the licence read again. */
export function useRenewal(id: string) {
  const dispatch = useAppDispatch();
  const [isPolling, setIsPolling] = useState(false);
  const query = useRenewalQuery(
    { params: { id } },
    { pollingInterval: isPolling ? POLL_MS : 0, skipPollingIfUnfocused: true },
  );
  const status = query.currentData?.status;
  if (isPolling !== (status === 'inProgress')) setIsPolling(!isPolling);

  useEffect(() => {
    if (status && status !== 'inProgress') dispatch(licenceChanged());
  }, [status, dispatch]);
  return query;
}
