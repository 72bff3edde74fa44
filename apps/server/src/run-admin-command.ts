import { localise } from '@city/domain';
import { parts } from './features.ts';
import { audit } from './features/audit/index.ts';
import type { Terminal } from './platform/admin-command.ts';
import type { Clock } from './platform/clock.ts';
import { openDatabase } from './platform/database/connection.ts';
import { migrate } from './platform/database/migrate.ts';
import { createLog } from './platform/log.ts';
import { OperatorError } from './platform/operator-error.ts';
import { Refusal } from './platform/refusal.ts';

const { commands } = parts;

export async function runAdminCommand(
  databaseUrl: string,
  clock: Clock,
  [asked, ...args]: string[],
  terminal: Terminal = { environment: process.env, print: console.log },
): Promise<string> {
  const command = commands.find(({ name }) => name === asked);
  if (!command) {
    const usages = commands.map(({ name, usage }) => `  ${name} ${usage}`);
    throw new OperatorError(['Give one of these commands:', ...usages].join('\n'));
  }

  await command.prepare?.(databaseUrl, args);
  const { db, pool } = openDatabase(databaseUrl, createLog('warn'));
  try {
    await migrate({ db, pool });
    const report = await command.run({ ...parts, ...terminal, db, clock }, args);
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
