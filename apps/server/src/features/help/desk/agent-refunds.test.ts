import { expect, test } from 'vitest';
import {
  cityForFile,
  extension,
  runAdmin,
  soleDriver,
} from '../../../../../../test/support/index.ts';
import { fineOrder, newOwner } from '../../../../../../test/support/fines.ts';
import { newApplicant } from '../../../../../../test/support/permits.ts';
import { signInAsStaff } from '../../../../../../test/support/staff.ts';

const city = await cityForFile();
const [agent, finance, administrator] = await Array.fromAsync(
  ['support', 'finance', 'administrator'],
  (key) => signInAsStaff(city, key),
);

const timeline = (subject: string, query = {}) =>
  agent.call('GET /v1/staff/desk/timelines/:subject', { params: { subject }, query });
const refund = ({ id }, amountFils: number, leftFils: number, isForFinance = false) =>
  agent.call('POST /v1/staff/desk/refunds', {
    body: { lineId: id, amountFils, leftFils, reason: 'Goodwill', isForFinance },
  });
const refundsOf = async ({ call }) =>
  (await call('GET /v1/history')).entries.flatMap(({ refunds }) =>
    refunds.map(({ amountFils }) => amountFils),
  );

test('a permit’s fee is kept from an agent, in its payment, its refund and the news of both', async () => {
  const holder = await newApplicant(city);
  const { order } = await holder.draft('resident');
  await holder.buy(order, 'decline');
  const purchase = await holder.buy(order);
  await expect(refund(purchase, 100, purchase.amountFils)).rejects.toMatchObject({
    code: 'notFound',
  });
  await runAdmin(city, 'refund', purchase.receiptRef, '--amount', '10');

  const { events } = await timeline(holder.profile.id);
  expect(new Set(events.map(({ group }) => group))).toEqual(new Set(['parking', 'messages']));
  expect(JSON.stringify(events)).not.toContain('AED');
});

test('someone with both roles can withdraw their own request to finance, but not approve it', async () => {
  const { call } = await signInAsStaff(city, 'supervisor');
  const driver = await soleDriver(city);
  const { id: lineId } = await driver.buy(driver.parking(120));
  await call('POST /v1/staff/desk/refunds', {
    body: { lineId, amountFils: 600, leftFils: 800, reason: 'Goodwill', isForFinance: true },
  });
  const [{ id, isOwn }] = await call('GET /v1/staff/desk/refunds/waiting');
  expect(isOwn).toBe(true);
  expect(await finance.call('GET /v1/staff/desk/refunds/waiting')).toMatchObject([
    { isOwn: false },
  ]);

  const decide = (isApproved: boolean) =>
    call('POST /v1/staff/desk/refunds/:id/decision', {
      params: { id },
      body: { isApproved, reason: 'Mine' },
    });
  await expect(decide(true)).rejects.toMatchObject({ code: 'ownRefundRequest' });
  await decide(false);
  expect(await refundsOf(driver)).toEqual([]);
});

test('an agent refunds within the limits for a payment and a day, once, and passes more to finance', async () => {
  await administrator.call('PATCH /v1/staff/fees', {
    body: { agentRefundFils: 500, agentDailyRefundFils: 700 },
  });
  const driver = await soleDriver(city);
  const first = await driver.buy(driver.parking(120));
  const second = await driver.buy(extension({ id: first.deliveredId }, 120));

  await refund(first, 400, 800);
  await expect(refund(first, 400, 800)).rejects.toMatchObject({ code: 'refundedMeanwhile' });
  await expect(refund(first, 200, 400)).rejects.toMatchObject({
    code: 'overRefundLimit',
    params: { allowedFils: 100 },
  });
  await expect(refund(second, 400, 800)).rejects.toMatchObject({
    code: 'overRefundLimit',
    params: { allowedFils: 300 },
  });

  for (const [purchase, fils, left] of [
    [second, 600, 800],
    [second, 600, 800],
    [first, 200, 400],
  ])
    await refund(purchase, fils, left, true);
  await expect(refund(second, 100, 800)).rejects.toMatchObject({ code: 'refundAlreadyPassed' });
  expect(await refundsOf(driver)).toEqual([400]);

  const waiting = await finance.call('GET /v1/staff/desk/refunds/waiting');
  expect(waiting).toHaveLength(2);
  for (const { id, amountFils } of [...waiting, ...waiting])
    await finance.call('POST /v1/staff/desk/refunds/:id/decision', {
      params: { id },
      body: { isApproved: amountFils === 600, reason: 'Checked' },
    });
  expect(await refundsOf(driver)).toEqual([600, 400]);
  const { events } = await timeline(driver.profile.id, { group: 'money' });
  expect(events).toContainEqual(
    expect.objectContaining({
      amountFils: 200,
      detail: expect.objectContaining({ en: expect.stringContaining('Finance: Checked') }),
      standing: expect.objectContaining({ tone: 'bad' }),
    }),
  );
});

test('finance see a refund that a colleague has made meanwhile, and cannot repeat it unawares', async () => {
  const driver = await soleDriver(city);
  const purchase = await driver.buy(driver.parking(120));
  const waiting = async () =>
    (await finance.call('GET /v1/staff/desk/refunds/waiting')).find(
      ({ receiptRef }) => receiptRef === purchase.receiptRef,
    );
  await refund(purchase, 400, 800, true);
  const { id, leftFils } = await waiting();
  await runAdmin(city, 'refund', purchase.receiptRef, '--amount', '4');

  await expect(
    finance.call('POST /v1/staff/desk/refunds/:id/decision', {
      params: { id },
      body: { isApproved: true, reason: 'Checked', leftFils },
    }),
  ).rejects.toMatchObject({ code: 'refundedMeanwhile' });
  expect(await waiting()).toMatchObject({ kind: 'parking', paidFils: 800, leftFils: 400 });
});

test('a paid fine is not offered for a refund', async () => {
  const owner = await newOwner(city);
  await owner.buy(fineOrder(await owner.fine()));
  const [paid] = (await timeline(owner.profile.id, { group: 'money' })).events;
  expect(paid.amountFils).toBeGreaterThan(0);
  expect(paid.refundable).toBeUndefined();
});
