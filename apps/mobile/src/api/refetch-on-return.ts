import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

/** Reads what is on screen again when the app returns to the front, or the connection returns. */
export function useRefetchOnReturn(): void {
  const dispatch = useDispatch();
  useEffect(
    () =>
      setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const subscriptions = [
          AppState.addEventListener('change', (state) =>
            dispatch(state === 'active' ? onFocus() : onFocusLost()),
          ),
          addNetworkStateListener(({ isConnected }) =>
            dispatch(isConnected ? onOnline() : onOffline()),
          ),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
      }),
    [dispatch],
  );
}
