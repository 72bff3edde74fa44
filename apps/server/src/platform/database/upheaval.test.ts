import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { cityForFile, newDriver } from '../../../../../test/support/index.ts';
import { createLog } from '../log.ts';
import { openDatabase } from './connection.ts';
import { takeLock } from './locks.ts';

const city = await cityForFile({ settings: { DATABASE_POOL_SIZE: '2' } });

/** A way to the database whose connections can be left open and silent, as a failover leaves them. */
async function openRelay() {
  const url = new URL(city.settings.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, failOver: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('after a failover, one deadline frees the pool and the locks of its transactions', async () => {
  const { url, failOver } = await openRelay();
  const { db, pool } = openDatabase(url, createLog('silent'), { size: 3, deadlineMs: 1500 });
  await Promise.all([1, 2, 3].map(() => sql`select pg_sleep(0.05)`.execute(db)));

  const cutOff = db.transaction().execute(async (tx) => {
    await takeLock(tx, 'driver');
    failOver();
  });
  await expect(cutOff).rejects.toThrow('timeout');
  await Promise.all([1, 2, 3].map(() => db.transaction().execute((tx) => takeLock(tx, 'driver'))));
  await pool.end();
});

test('no request fails when every table gains a column', async () => {
  await (await newDriver(city)).park(30);
  const readAll = (db) => db.selectFrom('users').selectAll().where('locale', '=', 'en').execute();
  const inTransaction = () => city.db.transaction().execute(readAll);

  for (const [column, read] of Object.entries({
    one: () => readAll(city.db),
    two: inTransaction,
  })) {
    await Promise.all([read(), read()]);
    await sql`alter table users add ${sql.id(column)} text`.execute(city.db);
    expect((await read())[0]).toHaveProperty(column);
  }

  await (await newDriver(city)).park(30);
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    city.db,
  );
  for (const { tablename } of rows)
    await sql`alter table ${sql.id(tablename)} add three text`.execute(city.db);
  expect(await (await newDriver(city)).park(30)).toMatchObject({ status: 'active' });
});

test('a lone statement passes the transactions that queue for a connection, and they keep their order', async () => {
  const { db, pool } = openDatabase(city.settings.DATABASE_URL, createLog('silent'), { size: 1 });
  onTestFinished(() => pool.end());
  const held = await pool.connect();
  const served = [];
  const transactions = [1, 2, 3].map((n) => db.transaction().execute(async () => served.push(n)));
  await vi.waitUntil(() => pool.waitingCount > 0);
  const read = sql`select`.execute(db).then(() => served.push('read'));
  await vi.waitUntil(() => pool.waitingCount > 1);

  held.release();
  await Promise.all([...transactions, read]);
  expect(served.slice(0, 3)).toContain('read');
  expect(served.filter((each) => each !== 'read')).toEqual([1, 2, 3]);
});

test.each([
  ['a brief one is a hiccup', 50, 400, 0],
  ['a brief one that is very long counts', 250, 400, 400],
  ['one that lasts counts', 50, 1200, 1200],
])('of queues for a connection, %s', async (_, length, waitedMs, queueMs) => {
  const { db, pool, readQueueMs } = openDatabase(city.settings.DATABASE_URL, createLog('silent'), {
    size: 1,
  });
  onTestFinished(() => pool.end());
  const held = await pool.connect();
  using now = vi.spyOn(performance, 'now').mockReturnValue(0);
  const reads = Array.from({ length }, () => sql`select`.execute(db));
  await vi.waitUntil(() => pool.waitingCount === length);

  now.mockReturnValue(waitedMs);
  const seenMs = readQueueMs();
  held.release();
  await Promise.all(reads);
  expect(seenMs).toBe(queueMs);
});

test('both sides of a deadlock finish', async () => {
  const taken = [Promise.withResolvers(), Promise.withResolvers()];
  let attempts = 0;
  const lockBoth = (first: number, second: number) =>
    city.db.transaction().execute(async (tx) => {
      attempts++;
      await sql`select pg_advisory_xact_lock(${first})`.execute(tx);
      taken[first].resolve(undefined);
      await taken[second].promise;
      await sql`select pg_advisory_xact_lock(${second})`.execute(tx);
    });

  await Promise.all([lockBoth(0, 1), lockBoth(1, 0)]);
  expect(attempts).toBe(3);
});
