import { addDays, dubaiDate } from '@city/domain';
import { sql } from 'kysely';
import { Outage } from '../../../platform/outside-service.ts';
import { readBankTotals } from '../records/ledger.ts';
import { reconcile, reconciliationLag } from './reconcile.ts';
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

async function stageOf(reference) {
  const { call } = await signInAsStaff(city, 'administrator');
  return (await call('GET /v1/staff/payments', { query: { reference } }))[0].stage;
}

async function buyThenChangeAtBank(changes) {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(60));
  await city.standIns.acquirer.orders.save({ ...chargesFor(city, purchase)[0], ...changes });
  return purchase.id;
}

test('each night lists the payments on which the bank disagrees, but not those that it can settle', async () => {
  const day = dubaiDate(city.clock.now());
  await buyThenChangeAtBank({});
  const returned = await buyThenChangeAtBank({ state: 'REVERSED' });
  const larger = await buyThenChangeAtBank({ amount: { currencyCode: 'AED', value: 4000 } });
  await city.pass(DAY_MINUTES);

  const { lastDay, differences } = await reconciliation();
  expect(lastDay).toBe(day);
  expect(await stageOf(returned)).toBe('refunded');
  expect(differences).toMatchObject([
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
  expect(await reconciliationLag.read(city)).toBeGreaterThan(9 * 3600);

  city.standIns.availability.reset();
  await city.pass(DAY_MINUTES);
  expect((await reconciliation()).lastDay).toBe(addDays(day, 1));
  expect(await stageOf(id)).toBe('refunded');
  expect(await reconciliationLag.read(city)).toBe(0);
});

test('a payment returned at the bank days later is found at the second look', async () => {
  const id = await buyThenChangeAtBank({});
  await city.pass(2 * DAY_MINUTES);
  await city.standIns.acquirer.orders.save({ ...chargesFor(city, { id })[0], state: 'REFUNDED' });
  await city.pass(30 * DAY_MINUTES);
  expect(await stageOf(id)).toBe('refunded');
});

test('stray failures do not stop a day, and after an outage it goes on from the last whole batch', async () => {
  const { profile } = await newDriver(city);
  const [day, now] = [dubaiDate(city.clock.now()), city.clock.now()];
  await sql`
    with paid as (
      insert into transactions (user_id, idempotency_key, amount_fils, status, return_url, gateway_ref, receipt_ref, created_at, held_until, paid_at)
      select ${profile.id}, gen_random_uuid(), 100, 'paid', '', n, n, ${now}, ${now}, ${now} from generate_series(1, 1200) n
      returning id, user_id)
    insert into transaction_lines (id, transaction_id, user_id, kind, amount_fils, dated_at, vat_percent)
    select id, id, user_id, 'toll', 100, ${now}, 0 from paid`.execute(city.db);
  await city.clock.advance(DAY_MINUTES);

  async function run(answersLeft: number) {
    const asked = new Set();
    async function getStatus(reference: string) {
      const isStray = reference.endsWith('00') && !asked.has(reference);
      asked.add(reference);
      if (isStray || answersLeft-- <= 0) throw new Outage('bank', 'answered 503');
      return { reference, state: 'paid', amountFils: 100, returnedFils: 0 };
    }
    await reconcile({ ...city, gateway: { getStatus } });
    return asked.size;
  }
  await expect(run(1100)).rejects.toThrow('503');
  expect(await run(Infinity)).toBe(200);
  expect((await readBankTotals(city.db, day, day)).get(day)).toBe(120_000);
});
