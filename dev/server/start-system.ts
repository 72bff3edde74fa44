import { connectServices } from '../../apps/server/src/integrations/index.ts';
import type { Clock } from '../../apps/server/src/platform/clock.ts';
import { readSettings } from '../../apps/server/src/platform/settings.ts';
import { ROLES, start, type Role } from '../../apps/server/src/start.ts';
import { loadSampleCity } from '../sample-city/load.ts';
import { createMovableClock } from '../stand-ins/movable-clock.ts';
import type { Store } from '../stand-ins/store.ts';
import { startStandIns } from '../stand-ins/start.ts';
import { serverEnvironment } from './environment.ts';

interface SystemOptions {
  databaseUrl: string;
  store: Store;
  listenHost: string;
  hostname: string;
  apiPort: number;
  standInsPort: number;
  appOrigins: string[];
  consoleUrl: string;
  baseClock?: Clock;
  roles?: readonly Role[];
  overrides?: Record<string, string>;
}

/** The production server and adapters, with the stand-ins behind them and one clock for all. */
export async function startSystem(options: SystemOptions) {
  const { store, listenHost, hostname, roles = ROLES } = options;
  const running = new AsyncDisposableStack();
  running.defer(() => store.close());

  const clock = createMovableClock(store, options.baseClock);
  const apiUrl = `http://${hostname}:${options.apiPort}`;
  const standIns = await startStandIns({
    clock,
    store,
    apiUrl,
    consoleUrl: options.consoleUrl,
    listenHost,
    hostname,
    port: options.standInsPort,
  });
  running.defer(() => standIns.stop());

  const settings = readSettings({
    ...serverEnvironment({ ...options, apiUrl }),
    ...standIns.environment,
    ...options.overrides,
  });
  const server = await start({ settings, clock, services: connectServices(settings), roles });
  running.defer(() => server.stop());

  await loadSampleCity(server.db, clock, store);
  return { apiUrl, clock, settings, server, standIns, stop: () => running.disposeAsync() };
}
