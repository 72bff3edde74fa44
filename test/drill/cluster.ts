import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../../apps/server/src/platform/database/connection.ts';
import { createLog } from '../../apps/server/src/platform/log.ts';
import { withClient } from '../../dev/database.ts';
import { loadSampleCity } from '../../dev/sample-city/load.ts';
import { LIFTED_LIMITS, serverEnvironment } from '../../dev/server/environment.ts';
import { createMovableClock } from '../../dev/stand-ins/movable-clock.ts';
import { createMemoryStore } from '../../dev/stand-ins/store.ts';
import { startStandIns } from '../../dev/stand-ins/start.ts';
import { throwawayDatabase } from '../support/databases.ts';
import { freePort } from '../support/free-port.ts';
import { clockFromOpening } from '../support/start-city.ts';
import { createDice } from './dice.ts';
import { createMachine } from './machines.ts';
import { inTurn, startProxy, withFaultyCalls, withFaultyWebhooks } from './network.ts';

const LOOPBACK = '127.0.0.1';
const FAULTY_SERVICES = ['NGENIUS', 'REGISTRY', 'PERMIT_OFFICE', 'FARE_CARD', 'TOLL'];

/** Two APIs behind a balancer and two workers, with a bad network between them and the stand-ins. */
export async function startCluster(seed: number) {
  await using running = new AsyncDisposableStack();
  const faults: Record<string, number> = {};
  const tally = (fault: string) => void (faults[fault] = (faults[fault] ?? 0) + 1);
  const storm = new AbortController();

  const { url } = running.use(await throwawayDatabase());
  const files = running.use(await mkdtempDisposable(join(tmpdir(), 'city-files-')));

  const ports = [await freePort(), await freePort()];
  const proxy = async (route) => running.use(await startProxy(route)).url;
  const balancer = inTurn(ports.map((port) => `http://${LOOPBACK}:${port}`));
  const apiUrl = await proxy(withFaultyWebhooks(balancer, createDice(seed, 'webhooks'), tally));

  const store = createMemoryStore();
  const clock = createMovableClock(store, clockFromOpening(true));
  const addresses = { consoleUrl: apiUrl, listenHost: LOOPBACK, hostname: LOOPBACK };
  const standIns = await startStandIns({ ...addresses, store, clock, apiUrl, port: 0 });
  running.defer(standIns.stop);

  const faultyUrl = await proxy(
    withFaultyCalls(standIns.url, createDice(seed, 'calls'), tally, storm.signal),
  );
  const env = {
    ...LIFTED_LIMITS,
    ...serverEnvironment({ ...addresses, databaseUrl: url, apiUrl, appOrigins: [] }),
    ...standIns.environment,
    FILES_DIR: files.path,
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
  for (const service of FAULTY_SERVICES)
    env[`${service}_URL`] = env[`${service}_URL`].replace(standIns.url, faultyUrl);

  const machines = ports.flatMap((port) => [
    createMachine('api', { ...env, PORT: String(port) }, clock),
    createMachine('worker', env, clock),
  ]);
  for (const machine of machines) running.defer(() => machine.kill());
  // All four migrate the empty database at once.
  await Promise.all(machines.map((machine) => machine.start()));
  const { db, pool } = openDatabase(url, createLog('warn'));
  await loadSampleCity(db, clock, store).finally(() => pool.end());

  const started = running.move();
  return {
    apiUrl,
    databaseUrl: url,
    clock,
    store,
    standIns,
    machines,
    faults,
    tally,
    endStorm: () => storm.abort(),
    select: async (query: string) => (await withClient(url, (client) => client.query(query))).rows,
    [Symbol.asyncDispose]: () => started.disposeAsync(),
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
