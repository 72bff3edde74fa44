import { openDatabase } from '../../apps/server/src/platform/database/connection.ts';
import { migrate } from '../../apps/server/src/platform/database/migrate.ts';
import { createLog } from '../../apps/server/src/platform/log.ts';
import { throwawayDatabase } from './databases.ts';

/** A suite's set-up. Its cities copy this database, in a sixth of the time that migrating takes. */
export default async function migrateOnce() {
  const template = await throwawayDatabase();
  const connection = openDatabase(template.url, createLog('silent'));
  await migrate(connection).finally(() => connection.pool.end());
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
