import { expect, test } from 'vitest';
import { cityForFile, newDriver } from '../../../../../../test/support/index.ts';
import { auditTrail, signInAsStaff } from '../../../../../../test/support/staff.ts';

const city = await cityForFile();
const { call } = await signInAsStaff(city, 'administrator');
const lookUp = (reference) => call('GET /v1/staff/payments', { query: { reference } });
const refund = ({ id }, reason) =>
  call('POST /v1/staff/payments/:id/refund', { params: { id }, body: { reason } });

test('a payment is found by any of its references, as typed or pasted', async () => {
  const driver = await newDriver(city);
  const { id, receiptRef } = await driver.buy(driver.parking(60));
  const [payment] = await lookUp(receiptRef);
  expect(payment).toMatchObject({
    id,
    stage: 'delivered',
    isRefundable: true,
    amountFils: 400,
    payerName: driver.profile.name,
    detail: { en: expect.stringMatching(/^Z214 · Dubai \w+ \d+ · 1 h$/) },
  });
  for (const typed of [
    receiptRef.slice(2),
    ` ${receiptRef.toLowerCase()} `,
    `Receipt: ${receiptRef}.`,
    id,
    `\u2066${payment.gatewayRef}\u2069`,
  ])
    expect(await lookUp(typed)).toEqual([payment]);
  expect(await lookUp('R-1')).toEqual([]);
});

test('a refund needs a reason, takes the parking back, and is audited once', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.buy(driver.parking(60));
  await expect(refund(purchase, ' ')).rejects.toMatchObject({ code: 'reasonRequired' });
  await Promise.all([refund(purchase, 'Road closed'), refund(purchase, 'Road closed')]);
  await city.pass(1);

  expect((await driver.reread(purchase)).status).toBe('refunded');
  expect((await driver.session(purchase.deliveredId)).status).toBe('ended');
  expect(await auditTrail(city, purchase.receiptRef)).toMatchObject([
    { action: 'paymentRefunded', details: { en: 'Road closed' } },
  ]);
});

test('finance read payments and all that is listed beside them, on the record, but move no money there', async () => {
  const driver = await newDriver(city);
  const { id, receiptRef } = await driver.buy(driver.parking(60));
  const finance = await signInAsStaff(city, 'finance');
  expect(
    await finance.call('GET /v1/staff/payments', { query: { reference: receiptRef } }),
  ).toMatchObject([{ id }]);
  expect(await auditTrail(city, receiptRef)).toMatchObject([{ action: 'paymentOpened' }]);

  for (const list of [
    'payments/overdue',
    'payments/reconciliation',
    'refunds/in-doubt',
    'loads/in-doubt',
  ])
    expect(await finance.call(`GET /v1/staff/${list}`)).toEqual(
      await call(`GET /v1/staff/${list}`),
    );
  for (const change of ['payments/:id/refund', 'refunds/:id/resend', 'loads/:id/settle']) {
    await expect(
      finance.call(`POST /v1/staff/${change}`, { params: { id }, body: { reason: 'Agreed' } }),
    ).rejects.toMatchObject({ code: 'roleRequired' });
  }
});

test('a payment is overdue while the bank leaves it open past its hold, and cannot be refunded', async () => {
  const driver = await newDriver(city);
  const purchase = await driver.order(driver.parking(60));
  const overdueAfter = async (minutes) => {
    await city.pass(minutes);
    return call('GET /v1/staff/payments/overdue');
  };
  city.standIns.availability.set('acquirer', 'down');
  expect((await overdueAfter(14)).count).toBe(0);
  expect(await overdueAfter(2)).toMatchObject({ count: 1, payments: [{ id: purchase.id }] });
  await expect(refund(purchase, 'Asked for')).rejects.toMatchObject({ code: 'notRefundable' });
  city.standIns.availability.reset();
  expect((await overdueAfter(2)).count).toBe(0);
});
