import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { runAdminCommand } from '../../apps/server/src/run-admin-command.ts';
import { newDriver } from '../support/drivers.ts';
import { withClient } from '../../dev/database.ts';
import { readAnswers, readTables, runTool, serveCopy } from '../support/copies.ts';
import { throwawayDatabase } from '../support/databases.ts';
import { cityForFile, createApiClient, RETURN_URL, writeTemporaryFile } from '../support/index.ts';
import { regularUser } from '../support/regular.ts';

const RELEASES = 'test/fixtures/releases';

const city = await cityForFile();

const schemaOf = async (url: string) =>
  (await runTool('pg_dump', '--schema-only', '--schema=public', '--no-owner', url))
    .split('\n')
    .filter((line) => !/^(--|\\|$)/.test(line))
    // A restored expression is the same one, but may be bracketed differently.
    .map((line) => line.replace(/[()]/g, ''));

test.each(readdirSync(RELEASES))('the database and files of %s open whole', async (release) => {
  const read = (name: string) => readFile(`${RELEASES}/${release}/${name}`, 'utf8');
  const { savedAt, encryptionSecret, refreshToken, answers } = JSON.parse(
    await read('expected.json'),
    // A document's revision changes with its PDF, which a later release may add to.
    (name, value) => (name === 'revision' ? undefined : value),
  );
  await using database = await throwawayDatabase();
  await withClient(database.url, async (client) => client.query(await read('database.sql')));
  const saved = await readTables(database.url);

  await using server = await serveCopy(
    { ...city, clock: { now: () => new Date(savedAt) } },
    {
      DATABASE_URL: database.url,
      FILES_DIR: `${RELEASES}/${release}/files`,
      ENCRYPTION_SECRET: encryptionSecret,
    },
  );
  expect(await schemaOf(database.url), 'A released migration has been edited').toEqual(
    await schemaOf(city.settings.DATABASE_URL),
  );
  const migrated = await readTables(database.url);
  for (const [table, rows] of Object.entries(saved))
    expect(migrated[table].length, table).toBeGreaterThanOrEqual(rows.length);

  const { accessToken } = await createApiClient(server.apiUrl)('POST /v1/auth/refresh', {
    body: { refreshToken },
  });
  expect(await readAnswers(server.apiUrl, accessToken, Object.keys(answers))).toMatchObject(
    answers,
  );

  const { id: accountId } = answers['/v1/accounts'].accounts.find(({ kind }) => kind === 'toll');
  const purchase = await createApiClient(server.apiUrl, () => accessToken)('POST /v1/purchases', {
    body: {
      order: { product: 'tollRecharge', accountId, amountFils: 5000 },
      amountFils: 5000,
      card: { savedId: answers['/v1/saved-cards'][0].id },
      idempotencyKey: randomUUID(),
      returnUrl: RETURN_URL,
    },
  });
  expect(purchase.stage).toBe('delivered');
});

test('what 1.0.0 still owed to outside systems moves to the outbox', async () => {
  await using database = await throwawayDatabase();
  await withClient(database.url, async (client) =>
    client.query(await readFile(`${RELEASES}/1.0.0/database.sql`, 'utf8')),
  );
  await withClient(database.url, (client) =>
    client.query(`
      update loads set status = 'inDoubt', doubted_at = paid_at, next_check_at = paid_at;
      update licence_renewals set status = 'inProgress', new_expiry = null, next_check_at = now();
      update transactions set refund_reason = 'granted', next_check_at = now() where kind = 'test';
      select graphile_worker.add_job('report-permit', json_build_object('id', id)) from permits;
      select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`),
  );

  await using _server = await serveCopy(city, { DATABASE_URL: database.url });
  const { rows } = await withClient(database.url, (client) =>
    client.query('select distinct kind from outbox order by kind'),
  );
  expect(rows.map(({ kind }) => kind)).toEqual([
    'licence-renewals',
    'permit-reports',
    'refunds',
    'toll-top-ups',
  ]);
});

test('1.0.0’s payments keep their figures, and its refunds get credit notes', async () => {
  await using database = await throwawayDatabase();
  const run = async (text: string) =>
    (await withClient(database.url, (client) => client.query(text))).rows;
  await run(await readFile(`${RELEASES}/1.0.0/database.sql`, 'utf8'));
  await run(
    `update transactions set status = 'refunded', refund_reason = 'granted', refunded_at = paid_at + interval '30 days' where kind = 'permit'`,
  );
  const figures =
    'select id, receipt_ref, amount_fils, status, kind, vat_percent, item, delivered_id from transactions';
  const before = await run(`${figures} order by id`);

  await using _server = await serveCopy(city, { DATABASE_URL: database.url });
  expect(
    await run(`${figures} join transaction_lines using (id, amount_fils) order by id`),
  ).toEqual(before);
  expect(await run('select * from refunds')).toMatchObject([
    { credit_note_ref: 'C-10000001', amount_fils: 30_000, vat_fils: 1429 },
  ]);
  expect(await runAdminCommand(database.url, city.clock, ['statement', '2030-02'])).toMatch(
    /Total +0.00 +300.00 +-300.00 +-14.29/,
  );
  expect(
    await run(
      'select delivered_id as id, min(covered_from) as starts_at, max(covered_until) as ends_at from transaction_lines where covered_from is not null group by 1 order by 1',
    ),
  ).toEqual(await run('select id, starts_at, ends_at from parking_sessions order by id'));
});

test('a backup that is made and restored as the manual says has every row, and serves its users', async () => {
  const { accessToken, photo } = await regularUser(city);
  const { DATABASE_URL } = city.settings;
  const backup = await writeTemporaryFile('', 'city.dump');
  await runTool('pg_dump', '--format=custom', `--file=${backup}`, DATABASE_URL);

  await using database = await throwawayDatabase();
  const restore = () => runAdminCommand(database.url, city.clock, ['restore', backup]);
  await restore();
  await expect(restore()).rejects.toThrow('Nothing was restored');
  const { audit_log: _restoreToo, ...tables } = await readTables(DATABASE_URL);
  expect(await readTables(database.url)).toMatchObject(tables);

  await using server = await serveCopy(city, { DATABASE_URL: database.url });
  const paths = ['/v1/profile', '/v1/dashboard', '/v1/history', `/v1/files/${photo.id}`];
  expect(await readAnswers(server.apiUrl, await accessToken(), paths)).toEqual(
    await readAnswers(city.apiUrl, await accessToken(), paths),
  );

  const driver = await newDriver(city);
  const { receiptRef } = await driver.buy(driver.parking(30));
  const { rows } = await withClient(database.url, (client) =>
    client.query(`select nextval('receipt_numbers')`),
  );
  expect(Number(rows[0].nextval)).toBeGreaterThan(Number(receiptRef.slice(2)) + 1_000_000);
});
