import { localise } from '@city/domain';
import { audit } from './features/audit/index.ts';
import { machineKeyCommands } from './features/enforcement/index.ts';
import { setAppShareCommand } from './features/forecast/index.ts';
import { importLocationsCommand } from './features/locations/index.ts';
import { refundCommand } from './features/payments/index.ts';
import { addStaffCommand } from './features/staff/index.ts';
import { importExceptionsCommand, importZonesCommand } from './features/zones/index.ts';
import type { Clock } from './platform/clock.ts';
import { openDatabase } from './platform/database/connection.ts';
import { migrate } from './platform/database/migrate.ts';
import { createLog } from './platform/log.ts';
import { OperatorError } from './platform/operator-error.ts';
import { Refusal } from './platform/refusal.ts';
import { products } from './products.ts';

const commands = [
  addStaffCommand,
  importZonesCommand,
  importExceptionsCommand,
  importLocationsCommand,
  setAppShareCommand,
  refundCommand(products),
  ...machineKeyCommands,
];

export async function runAdminCommand(
  databaseUrl: string,
  clock: Clock,
  [asked, ...args]: string[],
): Promise<string> {
  const command = commands.find(({ name }) => name === asked);
  if (!command) {
    const usages = commands.map(({ name, usage }) => `  ${name} ${usage}`);
    throw new OperatorError(['Give one of these commands:', ...usages].join('\n'));
  }

  const { db, pool } = openDatabase(databaseUrl, createLog('warn'));
  try {
    await migrate({ db, pool });
    const report = await command.run({ db, clock }, args);
    await audit(db, {
      staffId: null,
      now: clock.now(),
      action: 'commandRun',
      subject: command.name,
      details: localise(() => args.join(' ')),
    });
    return report;
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(`${error.message}.`) : error;
  } finally {
    await pool.end();
  }
}
