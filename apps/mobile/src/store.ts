import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  api,
  connectionSlice,
  createClient,
  createConnection,
  lastWriteSlice,
  noteOtherWrites,
  type Services,
} from './api/index.ts';
import type { Device } from './device/index.ts';
import { parts } from './features.ts';
import { updateSlice } from './features/app-update/index.ts';
import { sessionSlice, signInLost } from './features/auth/index.ts';
import { cartSlice } from './features/payments/index.ts';
import { outboxSlice } from './features/reports/index.ts';
import { createStorage } from './storage/index.ts';

export function createStore(device: Device) {
  const connection = createConnection(device, (isOffline) => {
    store.dispatch(connectionSlice.actions.changed(isOffline));
    if (!isOffline) store.dispatch(api.internalActions.onOnline());
  });
  const services: Services = {
    device,
    connection,
    parts,
    storage: createStorage(device),
    client: createClient(device, connection, () => void store.dispatch(signInLost())),
  };
  const store = configureStore({
    reducer: combineSlices(
      api,
      connectionSlice,
      lastWriteSlice,
      updateSlice,
      sessionSlice,
      cartSlice,
      outboxSlice,
    ),
    // The two checks walk the whole state at each action, zone outlines included.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(noteOtherWrites, api.middleware),
  });
  return store;
}
