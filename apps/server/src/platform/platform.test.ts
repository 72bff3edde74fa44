import { endpoints } from '@city/contract';
import { HOUR_MS } from '@city/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { cityForFile, newDriver } from '../../../../test/support/index.ts';
import { openDatabase } from './database/connection.ts';
import { defineJob } from './jobs/job.ts';
import { defineOutbox } from './jobs/outbox.ts';
import { enqueueDueSchedules } from './jobs/scheduler.ts';
import { createWorker } from './jobs/worker.ts';
import { createLog } from './log.ts';
import { readSettings } from './settings.ts';

const city = await cityForFile();
const post = (path: string, body: string) =>
  fetch(city.apiUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

test('health answers with the server’s time', async () => {
  const response = await fetch(`${city.apiUrl}/health`);
  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('server-time')).toBe(city.clock.now().toISOString());
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${city.apiUrl}/openapi.json`)).json();
  for (const [route, { summary }] of Object.entries(endpoints)) {
    const [method, path] = route.split(' ');
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
});

test.each([
  ['broken JSON', '/v1/auth/refresh', '{', 'invalidRequest'],
  [
    'a huge body',
    '/v1/auth/refresh',
    JSON.stringify({ refreshToken: 'x'.repeat(70_000) }),
    'requestTooLarge',
  ],
  ['a broken address', '/v1/purchases/%E0/cancel', '{}', 'invalidRequest'],
  ['an unknown address', '/v1/nothing', '{}', 'notFound'],
])('%s is answered with a problem', async (_, path, body, code) => {
  const response = await post(path, body);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toMatchObject({ code, status: response.status });
});

test('an invalid request names its field', async () => {
  const { params } = await (await post('/v1/auth/refresh', '{"refreshToken":7}')).json();
  expect(params.detail).toBe('body/refreshToken must be string');
});

test('every missing or bad setting is named at once', () => {
  const read = () => readSettings({ PORT: 'eighty', TOKEN_SECRET: 'short' });
  expect(read).toThrow(
    /DATABASE_URL is not set[^]*PORT must be a whole number[^]*TOKEN_SECRET must be at least 32/,
  );
});

test('a schedule fires once a period, however many workers ask', async () => {
  const askTwice = async () => {
    const schedules = [{ name: 'hourly', everyMs: HOUR_MS }];
    await Promise.all([enqueueDueSchedules(city, schedules), enqueueDueSchedules(city, schedules)]);
    const { rows } =
      await sql`select revision + 1 as fired from graphile_worker.jobs where task_identifier = 'hourly'`.execute(
        city.db,
      );
    return rows[0].fired;
  };
  expect(await askTwice()).toBe(1);
  await city.clock.advance(59);
  expect(await askTwice()).toBe(1);
  await city.clock.advance(1);
  expect(await askTwice()).toBe(2);
});

function workerFor(feature) {
  const log = createLog('silent');
  const { pool } = openDatabase(city.settings.DATABASE_URL, log);
  onTestFinished(() => pool.end());
  return createWorker({ ...city, log }, pool, { jobs: [], schedules: [], ...feature });
}

test('a job is taken over from a worker that died, and not from one that is only slow', async () => {
  const job = defineJob('held');
  for (const holder of ['dead', 'slow']) await job.enqueue(city.db, holder, { holder });
  await sql`
    update graphile_worker._private_jobs
      set locked_by = payload ->> 'holder', locked_at = now() - interval '2 minutes'
      where key like 'held:%';
    insert into workers values ('dead', now() - interval '2 minutes'), ('slow', now())
  `.execute(city.db);

  const finish = Promise.withResolvers();
  const run = vi.fn(() => finish.promise);
  onTestFinished(workerFor({ jobs: [job.handle(run)] }).keepRunning());
  onTestFinished(() => finish.resolve());
  await vi.waitUntil(() => run.mock.calls.length, 15_000);

  await vi.waitFor(async () => {
    const { rows } = await sql`select key, locked_by from graphile_worker.jobs
    join workers on workers.id = locked_by order by key`.execute(city.db);
    expect(rows).toEqual([
      { key: 'held:dead', locked_by: expect.not.stringMatching(/^(dead|slow)$/) },
      { key: 'held:slow', locked_by: 'slow' },
    ]);
  }, 15_000);
});

test('queueing a delivery again does not wait for the queue, where it could deadlock', async () => {
  const { profile } = await newDriver(city);
  const outbox = defineOutbox('repeated', 'bank');
  const enqueue = () =>
    outbox.enqueue(city.db, { id: profile.id, userId: profile.id }, city.clock.now());
  await enqueue();

  await city.db.transaction().execute(async (tx) => {
    await sql`delete from graphile_worker._private_jobs
      where task_id = (select id from graphile_worker._private_tasks where identifier = 'repeated')`.execute(
      tx,
    );
    await enqueue();
  });
  const { rows } =
    await sql`select from graphile_worker.jobs where task_identifier = 'repeated'`.execute(city.db);
  expect(rows).toHaveLength(1);
});

test('a schedule runs while every other one, and a backlog of jobs, waits on a service', async () => {
  const answer = Promise.withResolvers();
  const [hang, remind] = [vi.fn(() => answer.promise), vi.fn(async () => {})];
  const job = defineJob('backlog');
  for (let n = 0; n < 50; n++) await job.enqueue(city.db, String(n), {});
  const schedules = [...Array(12).fill(hang), remind].map((run, n) => ({
    name: `service-${n}`,
    everyMs: HOUR_MS,
    run,
  }));
  onTestFinished(workerFor({ jobs: [job.handle(hang)], schedules }).keepRunning());
  onTestFinished(() => answer.resolve());

  await vi.waitUntil(() => hang.mock.calls.length === 12 + 4 && remind.mock.calls.length, 15_000);
  await city.clock.advance(60);
  await vi.waitFor(() => expect(remind).toHaveBeenCalledTimes(2), 15_000);
});

test('a schedule that is held up is not run again beside itself', async () => {
  const answer = Promise.withResolvers();
  const run = vi.fn(() => answer.promise);
  const worker = workerFor({ schedules: [{ name: 'slow', everyMs: HOUR_MS, run }] });
  const runNext = async () => {
    await city.clock.advance(60);
    await worker.runDue();
  };

  const heldUp = runNext();
  await vi.waitUntil(() => run.mock.calls.length, 15_000);
  await runNext();
  expect(run).toHaveBeenCalledTimes(1);
  answer.resolve();
  await heldUp;
  await runNext();
  expect(run).toHaveBeenCalledTimes(2);
});
