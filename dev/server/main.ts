import { runProgram } from '../../apps/server/src/platform/operator-error.ts';
import { developmentAddresses } from '../addresses.ts';
import { databaseUrl } from '../database.ts';
import { keepSimulatingOtherDrivers } from '../sample-city/other-drivers.ts';
import { openDatabaseStore } from '../stand-ins/store.ts';
import { startSystem } from './start-system.ts';

await runProgram(async () => {
  const { listenHost, hostname, ports } = developmentAddresses();
  const system = await startSystem({
    databaseUrl: databaseUrl(),
    store: await openDatabaseStore(databaseUrl()),
    listenHost,
    hostname,
    apiPort: ports.API_PORT,
    standInsPort: ports.STAND_INS_PORT,
    appOrigins: ['localhost', '127.0.0.1', hostname].map(
      (name) => `http://${name}:${ports.APP_PORT}`,
    ),
    consoleUrl: `http://localhost:${ports.CONSOLE_PORT}`,
    overrides: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
  });

  void keepSimulatingOtherDrivers(system.server.db, system.clock);

  console.log(`
City Transport is running. Ctrl-C stops it.

  App        http://localhost:${ports.APP_PORT}
  Console    ${system.settings.CONSOLE_URL}
  API        ${system.apiUrl}  (/health, /openapi.json)
  Stand-ins  ${system.standIns.url}
`);
  // A job cut off without this would stay locked for hours.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void system.stop());
});
