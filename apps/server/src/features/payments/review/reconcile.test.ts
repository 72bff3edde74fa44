import { addDays, dubaiDate } from '@city/domain';
import { expect, test } from 'vitest';
import {
  chargesFor,
  cityForFile,
  linkToll,
  newDriver,
} from '../../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../../test/support/staff.ts';

const DAY_MINUTES = 24 * 60;

const city = await cityForFile();
await city.pass(0);

const reconciliation = async () =>
  (await signInAsStaff(city, 'administrator')).call('GET /v1/staff/payments/reconciliation');

async function buyThenChangeAtBank(changes) {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(60));
  await city.standIns.acquirer.orders.save({ ...chargesFor(city, purchase)[0], ...changes });
  return purchase.id;
}

test('each night lists the payments on which the bank disagrees, and records a return', async () => {
  const day = dubaiDate(city.clock.now());
  await buyThenChangeAtBank({});
  const returned = await buyThenChangeAtBank({ state: 'REVERSED' });
  const larger = await buyThenChangeAtBank({ amount: { currencyCode: 'AED', value: 4000 } });
  await city.pass(DAY_MINUTES);

  const { lastDay, differences } = await reconciliation();
  expect(lastDay).toBe(day);
  expect(differences.sort((a, b) => a.takenFils - b.takenFils)).toMatchObject([
    { id: returned, recordedFils: 400, takenFils: 0, stage: 'refunded' },
    { id: larger, recordedFils: 400, takenFils: 4000, stage: 'delivered' },
  ]);
});

test('a recharge returned at the bank after it was loaded is listed at once', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.buy(await linkToll(driver));
  await city.pass(1);
  const [charge] = chargesFor(city, purchase);
  await city.standIns.acquirer.orders.save({ ...charge, state: 'REVERSED' });
  await driver.call('POST /v1/payments/webhook', { body: { order: charge } });
  expect((await reconciliation()).differences[0]).toMatchObject({
    id: purchase.id,
    recordedFils: 5000,
    takenFils: 0,
  });
});

test('a day that the bank’s outage left unchecked is made up for', async () => {
  const day = dubaiDate(city.clock.now());
  const id = await buyThenChangeAtBank({ state: 'REVERSED' });
  city.standIns.availability.set('acquirer', 'down');
  await city.pass(DAY_MINUTES);
  expect((await reconciliation()).lastDay).toBe(addDays(day, -1));

  city.standIns.availability.reset();
  await city.pass(DAY_MINUTES);
  const { lastDay, differences } = await reconciliation();
  expect([lastDay, differences[0].id]).toEqual([addDays(day, 1), id]);
});

test('a payment returned at the bank days later is found at the second look', async () => {
  const id = await buyThenChangeAtBank({});
  await city.pass(2 * DAY_MINUTES);
  await city.standIns.acquirer.orders.save({ ...chargesFor(city, { id })[0], state: 'REFUNDED' });
  await city.pass(30 * DAY_MINUTES);
  expect((await reconciliation()).differences).toContainEqual(
    expect.objectContaining({ id, stage: 'refunded' }),
  );
});
