import { SECOND_MS } from '@city/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/index.ts';
import { api } from './api.ts';
import { useIsOffline } from './connection-slice.ts';
import { useAppDispatch, type Thunk } from './thunks.ts';

const RECHECK_MS = 3 * SECOND_MS;

const checkConnection: Thunk<boolean> = (_dispatch, _getState, { connection }) =>
  connection.check();

/** Reads what is on screen again when the app returns to the front, or the connection returns. */
export function useRefetchOnReturn(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  const isOffline = useIsOffline();

  useEffect(() => {
    const { onFocus, onFocusLost } = api.internalActions;
    const subscriptions = [
      AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      ),
      network.onChange(() => void dispatch(checkConnection)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [dispatch, network]);

  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => void dispatch(checkConnection), RECHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);
}
