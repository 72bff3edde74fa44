import { addDays, dubaiDate, sum } from '@city/domain';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readPdf } from '../../../../../../test/support/documents.ts';
import {
  chargesFor,
  cityForFile,
  linkToll,
  newDriver,
  runAdmin,
} from '../../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../../test/support/staff.ts';

const DAY = 24 * 60;
const city = await cityForFile();
const bank = city.standIns.acquirer.refunds;

async function paidStay({ isSettled = true } = {}) {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(90));
  if (isSettled) await city.pass(DAY);
  return {
    driver,
    purchase,
    refund: (...options) => runAdmin(city, 'refund', purchase.receiptRef, ...options),
    entry: async () => (await driver.call('GET /v1/history')).entries[0],
    atBank: () =>
      chargesFor(city, purchase)[0].refunds?.map(({ state, fils }) => `${state} ${fils}`) ?? [],
    refundInPortal: async (fils: number) => {
      const order = await bank.add(chargesFor(city, purchase)[0], fils);
      await driver.call('POST /v1/payments/webhook', { body: { order } });
    },
  };
}

const noted = (amountFils: number) => ({
  amountFils,
  creditNoteRef: expect.stringMatching(/^C-\d+$/),
});

test('a part waits for settlement, leaves the parking in place, and ends in a credit note', async () => {
  const { driver, purchase, refund, entry, atBank } = await paidStay({ isSettled: false });
  const dueOn = addDays(dubaiDate(city.clock.now()), 1);
  expect(await refund('--amount', '٣٫٥')).toMatch(/AED.3\.50 is ordered .* sent on 8 Jan 2030/);
  await city.pass(5);
  expect(await entry()).toMatchObject({
    stage: 'delivered',
    refunds: [{ dueOn, creditNoteRef: null }],
  });
  expect(await driver.sessions()).toMatchObject([{ status: 'active' }]);
  expect((await driver.call('GET /v1/notifications')).notifications[0].text.en.body).toContain(
    '8 Jan 2030',
  );
  expect(atBank()).toEqual([]);

  await city.pass(DAY);
  expect(atBank()).toEqual(['SUCCESS 350']);
  expect(await driver.call('GET /v1/history')).toMatchObject({
    totalFils: 250,
    entries: [{ refunds: [noted(350)] }],
  });
  const note = (await driver.call('GET /v1/documents')).documents.at(-1);
  expect(await readPdf(city, driver, note)).toEqual({
    pageCount: 1,
    text: expect.stringMatching(
      `Tax Credit Note.*AED 3.50.*Price reduced.*${purchase.receiptRef}.*AED 6.00.*AED 2.50.*AED 0.17.*TRN`,
    ),
  });
});

test('refunds never pass what is left, and their VAT adds up to the invoice’s', async () => {
  const { purchase, refund, entry, atBank } = await paidStay();
  for (const amount of ['0', '-1', '1.005', 'two'])
    await expect(refund(`--amount=${amount}`)).rejects.toThrow('--amount');
  for (const amount of ['0.10', '0.10']) await refund('--amount', amount);
  await expect(refund('--amount', '5.81')).rejects.toThrow('more than is left');
  await city.pass(1);
  await city.pass(1);
  await refund();
  await city.pass(1);

  expect(atBank()).toEqual(['SUCCESS 10', 'SUCCESS 10', 'SUCCESS 580']);
  expect((await entry()).stage).toBe('refunded');
  const notes = await city.db
    .selectFrom('refunds')
    .selectAll()
    .where('line_id', '=', purchase.id)
    .orderBy('position')
    .execute();
  expect(notes.map((note) => note.former_fils)).toEqual([600, 590, 580]);
  expect(sum(notes.map((note) => note.vat_fils))).toBe(29);
});

test('included VAT is within half a fils of the exact share', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(1e9), fc.nat(100), async (fils, percent) => {
      const [{ vat }] = (
        await sql`select included_vat(${fils}, ${percent}) as vat`.execute(city.db)
      ).rows;
      expect(2 * Math.abs(vat * (100 + percent) - fils * percent)).toBeLessThanOrEqual(
        100 + percent,
      );
    }),
  ));

test.each([
  ['lostReply', ['SUCCESS 100']],
  ['requested', ['SUCCESS 100']],
  ['fail', ['FAILED 100', 'SUCCESS 100']],
])(
  'after the bank’s answer "%s", with no refund link, a part is returned once',
  async (answer, expected) => {
    const { refund, entry, atBank } = await paidStay();
    Object.assign(bank, { nextAnswer: answer, isLinked: false });
    await refund('--amount', '1');
    for (const minutes of [0, 1, 1]) await city.pass(minutes);
    bank.isLinked = true;

    expect(atBank()).toEqual(expected);
    expect((await entry()).refunds).toMatchObject([noted(100)]);
  },
);

test('a part that leaves no trace is sent again only on an administrator’s word', async () => {
  const { refund, atBank } = await paidStay();
  bank.nextAnswer = 'lostRequest';
  await refund('--amount', '1');
  for (const minutes of [0, 1, 60]) await city.pass(minutes);
  expect(atBank()).toEqual([]);

  const { call } = await signInAsStaff(city, 'administrator');
  const [params] = await call('GET /v1/staff/refunds/in-doubt');
  for (const reason of ['Not in the portal', 'Clicked twice']) {
    await call('POST /v1/staff/refunds/:id/resend', { params, body: { reason } });
    await city.pass(0);
  }
  expect(atBank()).toEqual(['SUCCESS 100']);
  expect(await call('GET /v1/staff/refunds/in-doubt')).toEqual([]);
});

test('the console’s request for a part counts once, however often it is sent', async () => {
  const { purchase, entry } = await paidStay({ isSettled: false });
  const { call } = await signInAsStaff(city, 'administrator');
  const body = {
    reason: 'Bay blocked',
    part: { lineId: purchase.id, amountFils: 100, leftFils: 600 },
  };
  const send = () =>
    call('POST /v1/staff/payments/:id/refund', { params: purchase, body }).catch(
      ({ code }) => code,
    );

  expect(await Promise.all([send(), send()])).toContain('refundedMeanwhile');
  expect((await entry()).refunds).toHaveLength(1);
});

test('a waiting part and then the rest are reversed together, with a note each', async () => {
  const { purchase, refund, entry } = await paidStay({ isSettled: false });
  await refund('--amount', '2');
  await refund();
  await city.pass(0);
  expect(chargesFor(city, purchase)).toMatchObject([{ state: 'REVERSED' }]);
  expect(await entry()).toMatchObject({ stage: 'refunded', refunds: [noted(200), noted(400)] });
});

test('a part returned in the portal is recorded, and a later refund asks only for the rest', async () => {
  const { refund, refundInPortal, entry, atBank } = await paidStay();
  await refundInPortal(150);
  expect(await entry()).toMatchObject({ stage: 'delivered', refunds: [noted(150)] });

  await refund();
  await refundInPortal(50);
  await city.pass(0);
  expect(atBank()).toEqual(['SUCCESS 150', 'SUCCESS 50', 'SUCCESS 400']);
  expect(await entry()).toMatchObject({
    stage: 'refunded',
    refunds: [noted(150), noted(400), noted(50)],
  });
});

test('a line that cannot be delivered is refunded alone, at its own VAT rate', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.buy([driver.parking(90), await linkToll(driver, '12349999')]);
  await expect(runAdmin(city, 'refund', purchase.receiptRef, '--amount', '1')).rejects.toThrow(
    '--line 2',
  );
  await expect(
    runAdmin(city, 'refund', purchase.receiptRef, '--amount=1', '--line=2'),
  ).rejects.toThrow('in part');
  await city.pass(1);
  expect(await driver.reread(purchase)).toMatchObject({
    stage: 'delivered',
    amountFils: 5600,
    lines: [{ refundReason: null }, { refundReason: 'undeliverable' }],
  });
  expect(await driver.sessions()).toMatchObject([{ status: 'active' }]);

  await city.pass(DAY);
  expect(chargesFor(city, purchase)).toMatchObject([
    { amount: { value: 5600 }, refunds: [{ fils: 5000 }] },
  ]);
  const [receipt, note] = (await driver.call('GET /v1/documents')).documents.slice(-2);
  expect([receipt.title.en, note.title.en]).toEqual(['Tax Invoice', 'Refund receipt']);
  expect((await readPdf(city, driver, receipt)).text).toMatch(
    /AED 56.00.*Total VAT AED 0.29.*Parking.*R-\d+ · 1 \/ 2/,
  );
  expect(await driver.call('GET /v1/history', { query: { kind: 'toll' } })).toMatchObject({
    totalFils: 0,
    entries: [{ purchaseId: purchase.id, stage: 'refunded' }],
  });
});

test('what staff return by hand, in any pieces, counts towards a part that we still owe', async () => {
  const { refund, refundInPortal, entry, atBank } = await paidStay();
  await refund('--amount', '3');
  for (const fils of [200, 100]) await refundInPortal(fils);
  await city.pass(1);
  expect(atBank()).toEqual(['SUCCESS 200', 'SUCCESS 100']);
  expect((await entry()).stage).toBe('delivered');
});

test('of two cars parked in one payment, the portal’s return of one’s price ends that one alone', async () => {
  const driver = await newDriver(city);
  const plate = { emirate: 'dubai', code: 'K', number: '77' };
  const { id: vehicleId } = await driver.call('POST /v1/vehicles', { body: { plate } });
  const purchase = await driver.buy([driver.parking(30), { ...driver.parking(90), vehicleId }]);
  const order = await bank.add(chargesFor(city, purchase)[0], 600);
  await driver.call('POST /v1/payments/webhook', { body: { order } });

  expect((await driver.call('GET /v1/dashboard')).activeSessions).toMatchObject([
    { vehicleId: driver.vehicle.id, feeFils: 200 },
  ]);
});
