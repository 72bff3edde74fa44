import { systemClock } from './platform/clock.ts';
import { runProgram } from './platform/operator-error.ts';
import { readSettings } from './platform/settings.ts';
import { runAdminCommand } from './run-admin-command.ts';

await runProgram(async () => {
  const { DATABASE_URL } = readSettings(process.env, ['DATABASE_URL']);
  console.log(await runAdminCommand(DATABASE_URL, systemClock, process.argv.slice(2)));
});
