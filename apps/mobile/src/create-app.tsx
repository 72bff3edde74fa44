import { PartsContext } from '@city/client';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { Provider } from 'react-redux';
import type { Parts } from './define-feature.ts';
import { DeviceContext, type Device } from './device/index.ts';
import { parts } from './features.ts';
import { dropWorkOfDeletedAccounts, restoreSession } from './features/auth/index.ts';
import { createStore } from './store.ts';

export function createApp(
  device: Device,
  routes: ComponentProps<typeof ExpoRoot>['context'],
  background: Parts['background'] = [],
) {
  const allParts: Parts = { ...parts, background: [...parts.background, ...background] };
  const store = createStore(device);
  void store.dispatch(restoreSession()).then(() => store.dispatch(dropWorkOfDeletedAccounts()));

  return function App() {
    return (
      <DeviceContext value={device}>
        <Provider store={store}>
          <PartsContext value={allParts}>
            <ExpoRoot context={routes} />
          </PartsContext>
        </Provider>
      </DeviceContext>
    );
  };
}
