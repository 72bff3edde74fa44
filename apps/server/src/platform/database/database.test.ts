import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { cityForFile } from '../../../../../test/support/index.ts';
import { compileOnce } from './compile-once.ts';

const { db } = await cityForFile();

const add = (into, { key }) =>
  into
    .insertInto('attempts')
    .values({ key, count: 1, resets_at: new Date(0) })
    .execute();
const has = async (from, key) =>
  (await from.selectFrom('attempts').selectAll().where('key', '=', key).execute()).length === 1;

test.each([
  ['a write fails', (tx, key) => add(tx, { key }), /duplicate key/],
  ['the work throws', () => Promise.reject(new Error('refused')), /refused/],
  ['an error is swallowed', (tx) => sql`select 1 / 0`.execute(tx).catch(() => {}), /rolled back/],
  [
    'the connection is cut',
    (tx) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(tx),
    /connection/i,
  ],
])('when %s, nothing is kept and the caller is told', async (_, fail, message) => {
  const key = randomUUID();
  const work = db.transaction().execute(async (tx) => {
    await add(tx, { key });
    await fail(tx, key);
  });
  await expect(work).rejects.toThrow(message);
  expect(await has(db, key)).toBe(false);
});

test('a compiled statement takes each call’s values, and sees an undefined one as absent', async () => {
  const add2 = compileOnce((from, { a, b }) =>
    from.selectNoFrom(sql`${a}::int + ${b ?? sql.lit(100)}`.as('sum')),
  );
  const sums = [
    await add2(db, { a: 1, b: 2 }),
    await add2(db, { a: 5, b: 6 }),
    await add2(db, { a: 1, b: undefined }),
  ];
  expect(sums.flat()).toEqual([{ sum: 3 }, { sum: 11 }, { sum: 101 }]);
});
