import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { connectServices } from '../../apps/server/src/integrations/index.ts';
import type { Settings } from '../../apps/server/src/platform/settings.ts';
import { start } from '../../apps/server/src/start.ts';
import { withClient } from '../../dev/database.ts';
import { freePort } from './free-port.ts';
import type { City } from './start-city.ts';

export const runTool = async (name: string, ...args: string[]) =>
  (await promisify(execFile)(name, args, { maxBuffer: 1e8 })).stdout;

/** Every row of ours, by table. */
export const readTables = (url: string) =>
  withClient(url, async (client) => {
    const tables: Record<string, object[]> = {};
    const { rows } = await client.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    for (const { tablename } of rows) {
      const read = await client.query(`select to_jsonb(t) as row from ${tablename} t order by 1`);
      tables[tablename] = read.rows.map(({ row }) => row);
    }
    return tables;
  });

/** A second API on other data, with the city's clock and stand-ins. */
export async function serveCopy(city: City, changes: Partial<Settings>) {
  const settings = { ...city.settings, ...changes, PORT: await freePort() };
  const services = connectServices(settings);
  const { stop } = await start({ settings, clock: city.clock, services, roles: ['api'] });
  return { apiUrl: `http://127.0.0.1:${settings.PORT}`, [Symbol.asyncDispose]: stop };
}

/** What the API answers to each path: JSON as its value, and a file in base 64. */
export async function readAnswers(apiUrl: string, accessToken: string, paths: string[]) {
  const answers: Record<string, unknown> = {};
  for (const path of paths) {
    const response = await fetch(apiUrl + path, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    if (!response.ok) throw new Error(`${path} answered ${await response.text()}`);
    answers[path] = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.bytes()).toString('base64');
  }
  return answers;
}
