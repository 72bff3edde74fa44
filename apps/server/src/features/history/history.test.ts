import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { fetchAs, readPdfAt } from '../../../../../test/support/documents.ts';
import {
  cityForFile,
  extension,
  linkToll,
  newDriver,
  signIn,
} from '../../../../../test/support/index.ts';
import { newApplicant } from '../../../../../test/support/permits.ts';

const city = await cityForFile();

/** Repeats a paid purchase at each of the moments. */
async function repeat({ id }: { id: string }, moments: string[], changes = {}) {
  const read = (table) =>
    city.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const [payment, line] = [await read('transactions'), await read('transaction_lines')];
  const copies = moments.map((at) => ({ key: randomUUID(), at }));
  const payments = copies.map(({ key, at }) => ({
    ...payment,
    id: key,
    idempotency_key: key,
    gateway_ref: null,
    receipt_ref: key,
    created_at: at,
  }));
  const lines = copies.map(({ key, at }) => ({
    ...line,
    ...changes,
    id: key,
    transaction_id: key,
    dated_at: at,
  }));
  await city.db.insertInto('transactions').values(payments).execute();
  await city.db.insertInto('transaction_lines').values(lines).execute();
}

test('every transaction is listed, and only what stayed paid is in the total', async () => {
  const user = await newApplicant(city);
  for (const step of [
    () => user.buy(user.parking(30), 'decline'),
    () => user.park(90),
    async () => user.cancel(await user.apply('resident')),
    async () => user.buy(await linkToll(user)),
  ]) {
    await step();
    await city.pass(6);
  }

  expect(await user.call('GET /v1/history')).toMatchObject({
    month: '2030-01',
    totalFils: 5600,
    entries: [
      { kind: 'toll', stage: 'delivered' },
      { kind: 'permit', stage: 'refunded' },
      { stage: 'delivered', detail: { en: 'Z214 · Dubai D 12345 · 1 h 30 min' } },
      { stage: 'failed', receiptRef: null },
    ],
  });
  expect(await user.call('GET /v1/history', { query: { kind: 'parking' } })).toMatchObject({
    totalFils: 600,
    entries: { length: 2 },
  });
});

test('a month runs from midnight to midnight in Dubai', async () => {
  const driver = await newDriver(city);
  const inside = ['2029-12-31T19:59:59.999Z', '2029-11-30T20:00:00.000Z'];
  const outside = ['2029-11-30T19:59:59.999Z', '2029-12-31T20:00:00.000Z'];
  await repeat(await driver.buy(driver.parking(60)), [...inside, ...outside]);
  expect(await driver.call('GET /v1/history', { query: { month: '2029-12' } })).toMatchObject({
    entries: inside.map((createdAt) => ({ createdAt })),
    totalFils: 800,
    firstMonth: '2029-11',
  });
  await expect(
    driver.call('GET /v1/history', { query: { month: '2029-13' } }),
  ).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('pages miss and repeat nothing, though transactions share a moment', async () => {
  const driver = await newDriver(city);
  await repeat(await driver.buy(driver.parking(60)), Array(44).fill('2030-01-02T08:00:00Z'));
  const first = await driver.call('GET /v1/history');
  const second = await driver.call('GET /v1/history', { query: { cursor: first.nextCursor } });
  expect([first.entries.length, second.entries.length, second.nextCursor]).toEqual([30, 15, null]);
  expect(new Set([...first.entries, ...second.entries].map(({ id }) => id)).size).toBe(45);
  expect(first.totalFils).toBe(45 * 400);
});

test('a session has a receipt for each payment, for its owner alone', async () => {
  const driver = await newDriver(city);
  const session = await driver.park(30);
  await driver.buy(extension(session, 30));
  const query = { deliveredId: session.id };
  expect(await driver.call('GET /v1/history/receipts', { query })).toHaveLength(2);
  expect(await (await signIn(city)).call('GET /v1/history/receipts', { query })).toEqual([]);
});

test('the export is UTF-8 that Excel recognises, with plain numbers and no formula', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(90));
  await repeat(purchase, ['2029-10-31T20:30:00Z'], { zone_id: '=1+1,"x"' });

  const response = await fetchAs(city, driver, '/v1/history/export?month=2029-11&locale=ar');
  const csv = Buffer.from(await response.bytes()).toString();
  expect(response.headers.get('content-disposition')).toContain('City-Transport-2029-11.csv');
  expect(csv).toMatch(/^\uFEFFالتاريخ,.*\r\n/);
  expect(Papa.parse(csv, { skipEmptyLines: true }).data.slice(1)).toEqual([
    [
      '2029-11-01',
      '00:30',
      expect.any(String),
      'رسوم وقوف',
      expect.stringMatching(/^Z214 · دبي D 12345/),
      'مدفوعة',
      '6.00',
      '6.00',
      '0.29',
      'دبي D 12345',
      `'=1+1,"x"`,
      '2030-01-07 09:24',
      '2030-01-07 10:54',
    ],
  ]);
});

test('a vehicle’s history follows a correction, and is exported across months and pages', async () => {
  const driver = await newDriver(city);
  const plate = { emirate: 'sharjah', code: '', number: '77' };
  const { id: vehicleId } = await driver.call('POST /v1/vehicles', { body: { plate } });
  const moved = await driver.buy(driver.parking(60));
  await driver.call('POST /v1/parking/sessions/:id/correct', {
    params: { id: moved.deliveredId },
    body: { vehicleId },
  });
  await driver.park(30);
  const exported = '/v1/history/export?locale=en&plate=sharjah-77';

  expect(await driver.call('GET /v1/history', { query: { plate: 'sharjah-77' } })).toMatchObject({
    entries: [{ id: moved.id, correction: { en: 'Corrected to Sharjah 77' } }],
    totalFils: 400,
    plates: { length: 2 },
  });

  await repeat(moved, Array(1000).fill('2029-06-02T08:00:00Z'));
  const csv = await fetchAs(city, driver, exported);
  expect(csv.headers.get('content-disposition')).toContain(
    'City-Transport-all-months-sharjah-77.csv',
  );
  expect(new Set((await csv.text()).trim().split('\n')).size).toBe(1002);
  expect(await (await fetchAs(city, driver, `${exported}&format=pdf`)).json()).toMatchObject({
    code: 'statementTooLong',
  });
  expect((await readPdfAt(city, driver, `${exported}&format=pdf&month=2030-01`)).text).toMatch(
    new RegExp(`Jan 2030 · Sharjah 77.*${moved.receiptRef}.*Total AED 0.19 AED 4.00`),
  );
});

test('what is ordered before midnight and paid after belongs to its invoice’s month', async () => {
  await city.clock.advance(
    (Date.parse('2030-01-31T23:58+04:00') - city.clock.now().getTime()) / 60_000,
  );
  const driver = await newDriver(city);
  const purchase = await driver.order(await linkToll(driver));
  await city.clock.advance(3);
  await driver.pay(purchase);

  const inMonth = (month) => driver.call('GET /v1/history', { query: { month } });
  expect(await inMonth('2030-01')).toMatchObject({ entries: [], totalFils: 0 });
  expect(await inMonth('2030-02')).toMatchObject({
    entries: [{ datedAt: '2030-01-31T20:01:00.000Z' }],
    totalFils: 5000,
  });
  const receipt = await driver.call('GET /v1/documents/:kind/:id', {
    params: { kind: 'receipt', id: purchase.id },
  });
  expect(receipt.detail.en).toContain('1 Feb 2030');
});
