import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { Provider } from 'react-redux';
import { PartsContext } from './api/index.ts';
import { DeviceContext, type Device } from './device/index.ts';
import { parts } from './features.ts';
import { dropWorkOfDeletedAccounts, restoreSession } from './features/auth/index.ts';
import { createStore } from './store.ts';

export function createApp(device: Device, routes: ComponentProps<typeof ExpoRoot>['context']) {
  const store = createStore(device);
  void store.dispatch(restoreSession()).then(() => store.dispatch(dropWorkOfDeletedAccounts()));

  return function App() {
    return (
      <DeviceContext value={device}>
        <Provider store={store}>
          <PartsContext value={parts}>
            <ExpoRoot context={routes} />
          </PartsContext>
        </Provider>
      </DeviceContext>
    );
  };
}
