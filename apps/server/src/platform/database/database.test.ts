import { randomUUID } from 'node:crypto';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { cityForFile, raceAtUserLock } from '../../../../../test/support/index.ts';
import { askOnce, askTogether } from './ask-together.ts';
import { compileOnce } from './compile-once.ts';
import { readUnderLock } from './locks.ts';

const city = await cityForFile();
const { db } = city;

const add = (into, { key }) =>
  into
    .insertInto('attempts')
    .values({ key, count: 1, resets_at: new Date(0) })
    .execute();
const has = async (from, key) =>
  (await from.selectFrom('attempts').selectAll().where('key', '=', key).execute()).length === 1;

test.each([
  ['a write fails', (tx, key) => add(tx, { key }), /duplicate key/],
  [
    'the first of two statements sent together fails',
    (tx, key) => Promise.all([add(tx, { key }).finally(endOfTurn), has(tx, key)]),
    /duplicate key/,
  ],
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

test('statements that are begun together run in that order, and none runs after the end', async () => {
  const [key, lateKey] = [randomUUID(), randomUUID()];
  const { seen, ended } = await db.transaction().execute(async (tx) => ({
    seen: await Promise.all([has(tx, key), add(tx, { key }), has(tx, key)]),
    ended: tx,
  }));
  expect(seen).toEqual([false, expect.anything(), true]);

  await expect(add(ended, { key: lateKey })).rejects.toThrow('has ended');
  expect(await has(db, lateKey)).toBe(false);
});

test('a read that is sent with a lock sees what the lock’s last holder wrote', async () => {
  const key = randomUUID();
  const addIfAbsent = () =>
    db.transaction().execute(async (tx) => {
      const isPresent = await readUnderLock(tx, key, () => has(tx, key));
      if (!isPresent) await add(tx, { key });
      return isPresent;
    });
  const outcomes = await raceAtUserLock(city, key, [addIfAbsent, addIfAbsent]);
  expect(new Set(outcomes.map(({ value }) => value))).toEqual(new Set([false, true]));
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

test('each of a crowd gets the answer to their own question, from fewer queries', async () => {
  const answer = vi.fn(async (numbers) => numbers.map((n) => -n));
  const numbers = [1, 2, 1, 3, 4, 5, 6, 6, 7, 8, 1, 9, 9, 10];
  expect(await Promise.all(numbers.map(askTogether(answer)))).toEqual(numbers.map((n) => -n));
  expect(answer).toHaveBeenCalledTimes(2);
});

test('a read is shared only by those who asked the same before it began', async () => {
  let reads = 0;
  const slow = Promise.withResolvers<string>();
  const ask = askOnce(async (name: string) => `${name}${++reads}${await slow.promise}`);

  const together = [ask('a'), ask('a'), ask('b')];
  await vi.waitUntil(() => reads === 2);
  const late = ask('a');
  slow.resolve('');
  expect(await Promise.all([...together, late])).toEqual(['a1', 'a1', 'b2', 'a3']);
});
