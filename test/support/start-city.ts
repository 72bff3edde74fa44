import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { addMs } from '@city/domain';
import { LIFTED_LIMITS } from '../../dev/server/environment.ts';
import { startSystem } from '../../dev/server/start-system.ts';
import { createMemoryStore } from '../../dev/stand-ins/store.ts';
import { throwawayDatabase } from './databases.ts';
import { freePort } from './free-port.ts';

// Node strips types with WebAssembly, and V8 has crashed while freeing that code in a worker thread.
setFlagsFromString('--no-wasm-code-gc');

/** A Monday, 09:00 in Dubai. Far from the machine's own time, so that any use of that shows. */
const OPENING_TIME = new Date('2030-01-07T05:00:00Z');

export function clockFromOpening(isLive: boolean) {
  const startedAtMs = Date.now();
  return { now: () => addMs(OPENING_TIME, isLive ? Date.now() - startedAtMs : 0) };
}

/**
 * The whole system on a throwaway database and ports of its own. Unless `isLive`, nothing happens
 * by itself: the clock stands still, and jobs and webhooks wait for the test. A live city
 * has production's request limits.
 */
export async function startCity({ isLive = false, settings = {} } = {}) {
  const database = await throwawayDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const apiPort = await freePort();
  const filesFolder = await mkdtemp(join(tmpdir(), 'city-files-'));

  const system = await startSystem({
    databaseUrl: database.url,
    store: createMemoryStore(),
    listenHost: '127.0.0.1',
    hostname: '127.0.0.1',
    apiPort,
    standInsPort: 0,
    appOrigins: [`http://127.0.0.1:${apiPort}`],
    // Another name for the same server gives the console an origin of its own.
    consoleUrl: `http://localhost:${apiPort}`,
    baseClock: clockFromOpening(isLive),
    roles: isLive ? ['api', 'worker'] : ['api'],
    overrides: {
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      DATABASE_POOL_SIZE: '5',
      FILES_DIR: filesFolder,
      ...(!isLive && LIFTED_LIMITS),
      ...settings,
    },
  });
  system.standIns.acquirer.orders.webhooks.areSent = isLive;
  system.standIns.registry.fines.webhooks.areSent = isLive;

  return {
    ...system,
    db: system.server.db,
    /** Moves the clock and finishes all that falls due. */
    async pass(minutes: number) {
      await system.clock.advance(minutes);
      await system.standIns.acquirer.orders.giveLateAnswers();
      await system.server.runDueJobs();
    },
    async stop() {
      await system.stop();
      await Promise.all([database.drop(), rm(filesFolder, { recursive: true })]);
    },
  };
}

export type City = Awaited<ReturnType<typeof startCity>>;
