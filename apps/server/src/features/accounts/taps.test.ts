import { LOAD_DOUBT_HOURS } from '@city/domain';
import { expect, test } from 'vitest';
import { COMMANDS } from '../../../../../dev/mobile/fare-card/chip-protocol.ts';
import {
  createSimulatedCard,
  pulledAway,
} from '../../../../../dev/mobile/fare-card/simulated-card.ts';
import {
  chargesFor,
  cityForFile,
  isListedAsDifference,
  newRider,
  returnInPortal,
  runAdmin,
} from '../../../../../test/support/index.ts';
import { signInAsStaff } from '../../../../../test/support/staff.ts';

const city = await cityForFile();

async function withPaidLoad(tagId?: string) {
  const rider = await newRider(city, tagId);
  return { rider, purchase: await rider.buy(rider.recharge(5000)) };
}

/** The card, with something happening elsewhere just after it has answered one command. */
const after = (code, card, meanwhile) => async (command) => {
  const response = await card.transceive(command);
  if (command.startsWith(code)) await meanwhile();
  return response;
};

test.each(['beforeCommit', 'afterCommit'])(
  'a card pulled away %s gets its load once',
  async (when) => {
    const { rider, purchase } = await withPaidLoad();
    await expect(rider.tap(pulledAway(rider.card, when))).rejects.toThrow('pulled away');
    expect(await rider.loadStatus(purchase)).toBe('inDoubt');
    await expect(rider.unlink()).rejects.toMatchObject({ code: 'loadPending' });
    await expect(runAdmin(city, 'refund', purchase.receiptRef)).rejects.toThrow(
      'cannot be refunded',
    );
    await expect(rider.call('POST /v1/loads/:id/send', { params: purchase })).rejects.toMatchObject(
      { code: 'loadInDoubt' },
    );

    await rider.tap();
    expect([await rider.loadStatus(purchase), await rider.balanceFils()]).toEqual(['loaded', 6000]);
    expect(rider.card.memory().creditedFils).toBe(5000);
    expect(chargesFor(city, purchase)).toHaveLength(1);
  },
);

test('the staff settle writes that are still in doubt a day later, which frees their lost cards', async () => {
  const [written, unwritten] = [await withPaidLoad(), await withPaidLoad()];
  const tappedLate = await withPaidLoad();
  await written.rider.tap(pulledAway(written.rider.card, 'afterCommit')).catch(() => {});
  await unwritten.rider.tap(pulledAway(unwritten.rider.card, 'beforeCommit')).catch(() => {});
  let staff = await signInAsStaff(city, 'administrator');
  const settle = ({ purchase: { id } }, hasArrived: boolean) =>
    staff.call('POST /v1/staff/loads/:id/settle', {
      params: { id },
      body: { hasArrived, reason: 'nol says so' },
    });
  await expect(settle(written, false)).rejects.toMatchObject({ code: 'loadNotInDoubt' });

  await city.clock.advance(LOAD_DOUBT_HOURS * 60);
  await expect(
    tappedLate.rider.tap(pulledAway(tappedLate.rider.card, 'afterCommit')),
  ).rejects.toThrow('pulled away');
  staff = await signInAsStaff(city, 'administrator');
  expect(await staff.call('GET /v1/staff/loads/in-doubt')).toHaveLength(2);
  await settle(written, true);
  await settle(unwritten, false);
  await expect(settle(written, false)).rejects.toMatchObject({ code: 'loadNotInDoubt' });
  await city.pass(0);

  for (const [{ rider, purchase }, outcome] of [
    [written, ['loaded', 'paid']],
    [unwritten, ['withdrawn', 'refunded']],
  ]) {
    expect([await rider.loadStatus(purchase), (await rider.reread(purchase)).status]).toEqual(
      outcome,
    );
    await rider.unlink();
    expect(await rider.call('GET /v1/privacy/deletion')).toEqual({ obstacles: [] });
  }
});

test('nothing is written before the payment is confirmed, or after it is declined', async () => {
  const rider = await newRider(city);
  const purchase = await rider.order(rider.recharge(5000));
  await rider.tap();
  await expect(rider.unlink()).rejects.toMatchObject({ code: 'loadPending' });
  await rider.pay(purchase, 'decline');
  await rider.tap();
  expect(rider.card.memory().creditedFils).toBe(0);
  await rider.unlink();
  expect(await rider.tap()).toBe(rider.account.number);
});

test('the wrong card is refused by name', async () => {
  const { rider, purchase } = await withPaidLoad();
  const other = createSimulatedCard('9876543210');
  await expect(rider.tap(other.transceive)).rejects.toMatchObject({
    code: 'wrongCard',
    params: { linked: rider.account.number, tapped: '9876543210' },
  });
  expect([other.memory().creditedFils, await rider.loadStatus(purchase)]).toEqual([0, 'pending']);
});

test.each(Object.entries(COMMANDS))(
  'a second phone that cuts in after %s takes over',
  async (_, code) => {
    const { rider, purchase } = await withPaidLoad();
    await expect(rider.tap(after(code, rider.card, rider.tap))).rejects.toMatchObject({
      code: 'tapTakenOver',
    });
    expect([rider.card.memory().creditedFils, await rider.loadStatus(purchase)]).toEqual([
      5000,
      'loaded',
    ]);
  },
);

test('a commit that one phone kept back is useless once another has written the load', async () => {
  const { rider } = await withPaidLoad();
  const slowPhone = rider.tap(async (command) => {
    if (command.startsWith(COMMANDS.commit)) await rider.tap();
    return rider.card.transceive(command);
  });
  await expect(slowPhone).rejects.toMatchObject({ code: 'tapTakenOver' });
  expect(rider.card.memory().creditedFils).toBe(5000);
});

test('a load refunded in mid-tap is never committed', async () => {
  const { rider, purchase } = await withPaidLoad();
  const refund = () => runAdmin(city, 'refund', purchase.receiptRef);
  await expect(rider.tap(after(COMMANDS.credit, rider.card, refund))).rejects.toMatchObject({
    code: 'tapInterrupted',
  });
  await rider.tap();
  expect([rider.card.memory().creditedFils, await rider.loadStatus(purchase)]).toEqual([
    0,
    'withdrawn',
  ]);
});

test('a load sent by number in mid-tap arrives only that way', async () => {
  const { rider, purchase } = await withPaidLoad();
  const send = () => rider.call('POST /v1/loads/:id/send', { params: purchase });
  await expect(rider.tap(after(COMMANDS.credit, rider.card, send))).rejects.toMatchObject({
    code: 'tapInterrupted',
  });
  await city.pass(0);
  await city.pass(2);
  await rider.tap();
  expect([rider.card.memory().creditedFils, await rider.balanceFils()]).toEqual([0, 6000]);
});

test('one tap writes every load that is paid for', async () => {
  const { rider } = await withPaidLoad();
  await rider.buy(rider.recharge(2000));
  await rider.tap();
  expect(await rider.call('GET /v1/accounts')).toMatchObject({
    accounts: [{ balanceFils: 8000 }],
    openLoads: [],
  });
});

test('a load that the issuer refuses is refunded', async () => {
  const { rider, purchase } = await withPaidLoad('0123459999');
  await expect(rider.tap()).rejects.toMatchObject({ code: 'loadRefused' });
  await city.pass(0);
  expect((await rider.reread(purchase)).status).toBe('refunded');
});

test('a load in doubt whose payment was returned from the acquirer’s portal is not written again', async () => {
  const { rider, purchase } = await withPaidLoad();
  await expect(rider.tap(pulledAway(rider.card, 'beforeCommit'))).rejects.toThrow('pulled away');
  await returnInPortal(city, purchase);
  await rider.tap();
  expect(await isListedAsDifference(city, purchase)).toBe(false);
  expect([rider.card.memory().creditedFils, await rider.loadStatus(purchase)]).toEqual([
    0,
    'withdrawn',
  ]);
});
