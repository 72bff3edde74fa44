import { expect, test } from 'vitest';
import {
  cityForFile,
  extension,
  newDriver,
  newNumber,
  runAdmin,
  writeTemporaryFile,
  zoneFeature,
  zoneFile,
} from '../../../../../test/support/index.ts';

const city = await cityForFile();
const linkCard = (user) =>
  user.call('POST /v1/accounts/fare-card', { body: { tagId: newNumber(10) } });
const ledger = async (user) => {
  const { points, entries } = await user.call('GET /v1/rewards');
  return { points, entries: entries.map((entry) => entry.points) };
};

test('points need a linked card and a confirmed payment, and survive unlinking', async () => {
  const driver = await newDriver(city);
  const quoted = async () =>
    (await driver.call('POST /v1/quotes', { body: { order: driver.parking(90) } })).item.points;
  expect(await quoted()).toBe(0);
  const card = await linkCard(driver);
  expect(await quoted()).toBe(6);

  await driver.buy(driver.parking(90), 'decline');
  const session = await driver.park(90);
  expect(session.pointsEarned).toBe(6);
  await driver.call('DELETE /v1/accounts/:id', { params: card });
  await driver.buy(extension(session, 30));
  expect(await ledger(driver)).toEqual({ points: 6, entries: [6] });
  expect((await driver.call('GET /v1/dashboard')).rewardPoints).toBe(6);
});

test('an extension brings the total to the floor of the whole fee, and a refund takes its points back', async () => {
  await runAdmin(
    city,
    'import-zones',
    await writeTemporaryFile(zoneFile(zoneFeature({ ratePerHour: 3 }))),
  );
  const driver = await newDriver(city);
  await linkCard(driver);
  const session = await driver.park(30, '900A');
  const { receiptRef } = await driver.buy(extension(session, 30));
  expect(await ledger(driver)).toEqual({ points: 3, entries: [2, 1] });

  await runAdmin(city, 'refund', receiptRef);
  await runAdmin(city, 'refund', receiptRef);
  await city.pass(1);
  expect(await ledger(driver)).toEqual({ points: 1, entries: [-2, 2, 1] });
  expect((await driver.session(session.id)).pointsEarned).toBe(1);
});

test('a long ledger comes in pages, each with the whole total', async () => {
  const driver = await newDriver(city);
  await linkCard(driver);
  for (let stays = 0; stays < 31; stays++)
    await driver.call('POST /v1/parking/sessions/:id/end', { params: await driver.park(30) });
  const first = await driver.call('GET /v1/rewards');
  const second = await driver.call('GET /v1/rewards', { query: { cursor: first.nextCursor } });
  expect(first.entries).toHaveLength(30);
  expect(second).toMatchObject({ points: 62, entries: [{ points: 2 }], nextCursor: null });
});
