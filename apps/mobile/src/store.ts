import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api, createClient, type Services } from './api/index.ts';
import type { Device } from './device/index.ts';
import { sessionSlice, signInLost } from './features/auth/index.ts';
import { cartSlice } from './features/payments/index.ts';
import { createStorage } from './storage/index.ts';

export function createStore(device: Device) {
  const services: Services = {
    device,
    storage: createStorage(device.localDatabase),
    client: createClient(device, () => void store.dispatch(signInLost())),
  };
  const store = configureStore({
    reducer: combineSlices(api, sessionSlice, cartSlice),
    // The two checks walk the whole state at each action, zone outlines included.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  return store;
}
