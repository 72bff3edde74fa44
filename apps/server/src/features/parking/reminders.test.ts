import { dubaiTime } from '@city/domain';
import { expect, test } from 'vitest';
import { cityForFile, extension, newDriver } from '../../../../../test/support/index.ts';
import { registerPhone } from '../../../../../test/support/phones.ts';

const city = await cityForFile();

/** What one sweep queues, the sender picks up within seconds. */
async function pass(minutes: number) {
  await city.pass(minutes - 0.05);
  await city.pass(0.05);
}

test('exactly one reminder comes, ten minutes before the end, in the user’s language', async () => {
  const driver = await newDriver(city, {}, 'ar');
  const pushes = await registerPhone(city, driver);
  const session = await driver.park(60);
  await pass(49.9);
  expect(pushes()).toEqual([]);

  for (const minutes of [0.2, 1, 5, 30]) await pass(minutes);
  expect(pushes()).toMatchObject([
    {
      title: `ينتهي الوقوف الساعة \u2066${dubaiTime(session.endsAt)}\u2069`,
      data: { link: `/parking/sessions/${session.id}/extend` },
    },
  ]);
  expect(pushes()[0].ttl).toBeGreaterThan(590);
  expect(pushes()[0].ttl).toBeLessThanOrEqual(600);
});

test('extending 20 minutes before the end moves the one reminder', async () => {
  const driver = await newDriver(city);
  const pushes = await registerPhone(city, driver);
  const session = await driver.park(60);
  await pass(40);
  await driver.buy(extension(session, 30));
  for (const minutes of [11, 28]) await pass(minutes);
  expect(pushes()).toEqual([]);

  await pass(1.1);
  expect(pushes()).toMatchObject([
    { title: `Parking ends at ${dubaiTime((await driver.session(session.id)).endsAt)}` },
  ]);
  await pass(10);
  expect(pushes()).toHaveLength(1);
});

test('extending after the reminder brings another before the new end', async () => {
  const driver = await newDriver(city);
  const pushes = await registerPhone(city, driver);
  const session = await driver.park(30);
  await pass(21);
  await driver.buy(extension(session, 30));
  await pass(30);
  expect(pushes()).toHaveLength(2);
});

test('a session ended early, or over before any worker ran, brings none', async () => {
  const driver = await newDriver(city);
  await driver.call('POST /v1/parking/sessions/:id/end', { params: await driver.park(30) });
  await pass(21);
  await driver.park(30);
  await pass(31);
  expect((await driver.call('GET /v1/notifications')).notifications).toEqual([]);
});
