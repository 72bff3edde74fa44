import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { withClient } from '../../dev/database.ts';
import { createApiClient } from '../support/api-client.ts';
import { serveCopy } from '../support/copies.ts';
import { throwawayDatabase } from '../support/databases.ts';
import { cityForFile } from '../support/index.ts';

const city = await cityForFile();

test('a city on 1.0.0 keeps its permit fees, and a permit that expired awaiting renewal goes on', async () => {
  await using database = await throwawayDatabase();
  const run = async (text: string) =>
    (await withClient(database.url, (client) => client.query(text))).rows;
  await run(await readFile('test/fixtures/releases/1.0.0/database.sql', 'utf8'));
  await run(`
    delete from fees;
    insert into fees values ('residentPermitFeeFils', 45000);
    update permits set status = 'expired';
    insert into permits (user_id, type, status, vehicle_id, zone_id, term_months, renews_id)
    select user_id, type, 'submitted', vehicle_id, zone_id, term_months, id from permits`);

  await using server = await serveCopy(city, { DATABASE_URL: database.url });
  expect(await createApiClient(server.apiUrl)('GET /v1/fees')).toMatchObject({
    residentPermitFeeFils: 45_000,
    commercialPermitFeeFils: 240_000,
    pointValueFils: null,
  });
  expect(await run('select status from permits where awaits_renewal')).toEqual([
    { status: 'active' },
  ]);
});
