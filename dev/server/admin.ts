import { runProgram } from '../../apps/server/src/platform/operator-error.ts';
import { runAdminCommand } from '../../apps/server/src/run-admin-command.ts';
import { databaseUrl, ensureDatabase } from '../database.ts';
import { createMovableClock } from '../stand-ins/movable-clock.ts';
import { openDatabaseStore } from '../stand-ins/store.ts';

await runProgram(async () => {
  // npm runs scripts from the project's root, but a file is named from where the user stands.
  process.chdir(process.env.INIT_CWD ?? '.');
  await ensureDatabase(databaseUrl());
  const store = await openDatabaseStore(databaseUrl());
  await store.close();
  console.log(
    await runAdminCommand(databaseUrl(), createMovableClock(store), process.argv.slice(2)),
  );
});
