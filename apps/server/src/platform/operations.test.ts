import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { throwawayDatabase } from '../../../../test/support/databases.ts';
import { freePort } from '../../../../test/support/free-port.ts';
import { cityForFile, createApiClient, newDriver, signIn } from '../../../../test/support/index.ts';
import { connectServices } from '../integrations/index.ts';
import { start } from '../start.ts';

const METRICS_PORT = String(await freePort());
const city = await cityForFile({
  settings: { METRICS_PORT, MIN_APP_VERSION: '1.9.0', PERSON_REQUESTS_PER_MINUTE: '20' },
});
const statusOf = async (url: string) => (await fetch(url, { method: 'HEAD' })).status;

test('metrics show latency, queue lag and stuck payments, and not on the public port', async () => {
  const driver = await newDriver(city);
  await driver.order(driver.parking(30));
  city.standIns.availability.set('acquirer', 'down');
  await city.pass(31);

  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(text).toContain('city_request_seconds_count{route="POST /v1/purchases",status="200"} 1');
  expect(text).toMatch(/^city_stuck_payments 1$/m);
  expect(text).toMatch(/^city_deliveries_waiting\{kind="refunds"\} 0$/m);
  expect(text).toMatch(/^city_queue_lag_seconds \d/m);
  expect(await statusOf(`${city.apiUrl}/metrics`)).toBe(404);
});

test('every metric that the alert rules name is served', async () => {
  await statusOf(`${city.apiUrl}/v1/zones`);
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  const named = (await readFile('docs/running/alerts.yml', 'utf8')).match(/city_\w+/g)!;
  expect(text.match(/^city_\w+/gm)).toEqual(expect.arrayContaining(named));
});

test('the queue’s lag grows while no worker runs', async () => {
  await city.pass(0);
  await city.clock.advance(2);
  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(Number(/^city_queue_lag_seconds (.+)/m.exec(text)![1])).toBeGreaterThan(60);
});

test('an app older than the setting is asked to update', async () => {
  const callAs = (version: string) =>
    createApiClient(city.apiUrl, undefined, { 'app-version': version })('GET /v1/zones');
  await expect(callAs('1.8.12')).rejects.toMatchObject({ status: 426, code: 'updateRequired' });
  expect(await callAs('1.10.0')).not.toEqual([]);
});

test('a user who floods is refused, and their neighbour at the same address is not', async () => {
  const [flooder, neighbour] = [await signIn(city), await signIn(city)];
  const outcomes = await Promise.allSettled(
    Array.from({ length: 22 }, () => flooder.call('GET /v1/profile')),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'tooManyRequests',
    'tooManyRequests',
  ]);
  expect(await neighbour.call('GET /v1/profile')).toEqual(neighbour.profile);
});

test('servers that start together migrate once, and stay alive but not ready without the database', async () => {
  const database = await throwawayDatabase();
  onTestFinished(database.drop);
  const urls = await Promise.all(
    [1, 2, 3].map(async () => {
      const settings = {
        ...city.settings,
        DATABASE_URL: database.url,
        PORT: await freePort(),
        METRICS_PORT: undefined,
      };
      const server = await start({
        settings,
        clock: city.clock,
        services: connectServices(settings),
        roles: ['api'],
      });
      onTestFinished(() => server.stop());
      return `http://127.0.0.1:${settings.PORT}`;
    }),
  );
  expect(await Promise.all(urls.map((url) => statusOf(`${url}/ready`)))).toEqual([200, 200, 200]);

  await database.drop();
  expect([await statusOf(`${urls[0]}/health`), await statusOf(`${urls[0]}/ready`)]).toEqual([
    200, 503,
  ]);
});
