import { randomBytes } from 'node:crypto';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/database.ts';

/** Empty, unless it is given another to copy. */
export async function throwawayDatabase(template?: string) {
  const name = `city_test_${randomBytes(6).toString('hex')}`;
  const url = databaseUrl(name);
  await createDatabase(url, template);
  const drop = () => dropDatabase(url);
  return { name, url, drop, [Symbol.asyncDispose]: drop };
}
