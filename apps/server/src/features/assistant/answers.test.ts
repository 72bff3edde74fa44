import { randomUUID } from 'node:crypto';
import {
  addDays,
  dubaiDate,
  formats,
  MINUTE_MS,
  msBetween,
  startOfDubaiDay,
  weekdayOf,
} from '@city/domain';
import { expect, test } from 'vitest';
import { linkToll } from '../../../../../test/support/account-holders.ts';
import { fineOrder, newOwner, registrationOrder } from '../../../../../test/support/fines.ts';
import { cityForFile, extension, newDriver, signIn } from '../../../../../test/support/index.ts';
import { newApplicant, newOfficer } from '../../../../../test/support/permits.ts';
import {
  ALWAYS_OPEN,
  findLocation,
  slotAfter,
  testOrder,
} from '../../../../../test/support/vehicle-tests.ts';

const city = await cityForFile();

async function ask(user, text: string) {
  const body = { id: randomUUID(), text, locale: 'en' };
  const [, reply] = await user.call('POST /v1/assistant/messages', { body });
  return { ...reply, text: reply.text.replaceAll('\u00A0', ' ') };
}

const helpOn = async (user, question: RegExp) =>
  (await user.call('GET /v1/help')).answers.find((each) => question.test(each.question.en)).answer
    .en;

test('an emergency is sent to 999 before anything else', async () => {
  const user = await signIn(city);
  expect(await ask(user, 'someone is injured, emergency')).toMatchObject({
    text: expect.stringMatching(/^Call 999/),
    action: null,
  });
  expect((await ask(user, 'صار عندي حادث')).text).toMatch(/^اتصل بالرقم 999/);
  expect((await ask(user, 'I had an accident, show my mulkiya')).text).toMatch(/^Call 999/);
});

test('it gives both balances when asked for both, and none when asked for a price', async () => {
  const user = await newDriver(city);
  await linkToll(user);
  expect((await ask(user, "what's my nol and salik balance")).text).toMatch(
    /nol .*\nYour Salik balance: AED 40/,
  );
  for (const question of ['how much is the salik toll', 'how much is a metro ticket'])
    expect(await ask(user, question)).toMatchObject({
      text: expect.stringMatching(/^I do not know/),
      action: null,
    });
});

test('it says whether parking is free, and until when, in the zone named or the last one', async () => {
  const driver = await newDriver(city);
  expect((await ask(driver, 'is parking free today')).text).toMatch(/^That depends on the zone/);
  expect((await ask(driver, 'z214')).text).toMatch(/^No, parking in Al Garhoud \(Z214\) is paid/);

  await driver.park(30, 'Z112');
  const paid = [{ from: '08:00', to: '22:00' }];
  const schedule = { mon: paid, tue: paid, wed: paid, thu: paid, fri: paid, sat: paid, sun: [] };
  await city.db.updateTable('zones').set({ schedule }).where('id', '=', 'Z112').execute();
  const saturday = [1, 2, 3, 4, 5, 6, 7]
    .map((ahead) => addDays(dubaiDate(city.clock.now()), ahead))
    .find((day) => weekdayOf(day) === 'sat')!;
  await city.clock.advance(
    msBetween(city.clock.now(), startOfDubaiDay(saturday)) / MINUTE_MS + 600,
  );

  const again = await signIn(city, driver.key);
  const monday = formats.en.date(addDays(saturday, 2));
  expect((await ask(again, 'is parking free today')).text).toMatch(
    new RegExp(`^No, .*Z112\\) is paid until 22:00.\nIt is then free until ${monday}, 08:00`),
  );
  expect((await ask(again, 'هل المواقف مجانية بكرة؟')).text).toMatch(/^نعم، .*مجاني طوال يوم/);
});

test('what a permit needs is its documents, and no prices', async () => {
  const user = await signIn(city);
  const { text } = await ask(user, 'what do I need for a permit');
  expect(text).toMatch(/^The documents[^]*Resident permit: .*Tenancy contract/);
  expect(text).not.toContain('AED');
  expect((await ask(user, 'resident')).text).toMatch(/^You need: /);
});

test('fines and registrations are the user’s own', async () => {
  const owner = await newOwner(city);
  expect((await ask(owner, 'do I have any fines')).text).toBe('You have no unpaid fines.');
  const { amountFils, feesFils } = await owner.fine();
  expect((await ask(owner, 'pay my parking fine')).text).toBe(
    `You have 1 unpaid fine, for AED ${(amountFils + feesFils) / 100}.00 in all.`,
  );
  expect((await ask(owner, 'why was I fined')).text).toMatch(/^Your latest fine: .+ · .+ · /);
  await registrationOrder(city, owner);
  expect((await ask(owner, 'how much is it to renew my registration')).text).toMatch(
    /^Renewing F \d+ costs AED .* First it needs: its fines paid/,
  );
});

test.each([
  ['I got a parking fine but I paid', /still fined/],
  ['I was charged twice', /twice/],
  ['where is my refund', /refund/],
  ['what is this hold on my card', /held/],
  ['I topped up nol and it never arrived', /recharge/],
])('"%s" opens with Help’s own answer', async (message, question) => {
  const user = await newDriver(city);
  expect((await ask(user, message)).text.split('\n')[0]).toBe(await helpOn(user, question));
});

test('a question about a charge lists the latest payments, and says which took money', async () => {
  const driver = await newDriver(city);
  await driver.buy(driver.parking(60), 'decline');
  await driver.buy({ ...driver.parking(240), product: 'meteredParking' });
  expect((await ask(driver, 'why was I charged 16 dirhams?')).text).toMatch(
    /AED 16.00 · Held, not charged yet\n.*AED 4.00 · Failed, not charged\n/,
  );
});

test('a visitor is told which services need an Emirates ID', async () => {
  const visitor = await signIn(city, 'visitor');
  for (const message of ['my fines', 'renew licence', 'renew my registration', 'apply permit'])
    expect((await ask(visitor, message)).text).toMatch(/Emirates ID, and your account has none/);
});

test('a correction is promised only while it can be made', async () => {
  const driver = await newDriver(city);
  await driver.park(60);
  expect((await ask(driver, 'I paid for the wrong zone')).text).toMatch(/^You can correct D 12345/);
  await city.clock.advance(6);
  expect((await ask(driver, 'I paid for the wrong zone')).text).toContain('can no longer be');
});

test('more time is priced, as far as the zone allows it, unless a payment for it is open', async () => {
  const driver = await newDriver(city);
  const session = await driver.park(120);
  expect((await ask(driver, 'one more hour')).text).toMatch(/Adding 1 h, until .* costs AED 4.00/);
  expect((await ask(driver, 'extend by 3 hours')).text).toMatch(/up to 2 h.* costs AED 8.00/);
  await driver.order(extension(session, 30));
  expect((await ask(driver, 'one more hour')).text).toContain('A payment for it is still open');
});

test('“Until I leave” is not offered more time', async () => {
  const driver = await newDriver(city);
  await driver.buy({ ...driver.parking(120), product: 'meteredParking' });
  expect((await ask(driver, 'extend it')).text).toMatch(
    /^“Until I leave” cannot be extended.*Stopping now costs AED 2.00.\nTo stay longer, stop it/,
  );
});

test('a session in a retired zone is not offered more time', async () => {
  const driver = await newDriver(city);
  await driver.park(60);
  const retire = (at: Date | null) =>
    city.db.updateTable('zones').set({ retired_at: at }).execute();
  await retire(city.clock.now());
  const { text } = await ask(driver, 'extend by 45 minutes');
  await retire(null);
  expect(text).toMatch(/^Parking is no longer sold in this zone/);
  expect(text).not.toMatch(/You can add|filled in/);
});

test('a permit’s holder is not told to pay', async () => {
  const [holder, officer] = [await newApplicant(city), await newOfficer(city)];
  await holder.park(60);
  await officer.approve(await holder.apply('resident'));
  expect((await ask(holder, 'one more hour')).text).toContain('After that, parking is free');
  expect((await ask(holder, 'do I need to pay in z214')).text).toMatch(/^Your permit covers/);
  expect((await ask(holder, 'do I need to pay in z112')).text).not.toContain('permit');
});

test('no amount is said to be filled in without an account', async () => {
  expect((await ask(await signIn(city), 'recharge salik 100')).text).toBe(
    'You have not linked a Salik account yet.',
  );
});

test('it says what a vehicle test needs, and whether this booking can be cancelled', async () => {
  const driver = await newDriver(city);
  expect((await ask(driver, 'what do I need for the car test')).text).toMatch(
    /^You need a booking/,
  );
  await driver.buy(testOrder(driver, await findLocation(city, ALWAYS_OPEN), slotAfter(city, 5)));
  expect((await ask(driver, 'can I cancel my car test')).text).toMatch(/^It is too late/);
  await city.db.updateTable('test_bookings').set({ has_centre_moved: true }).execute();
  expect((await ask(driver, 'can I cancel my car test')).text).toMatch(/^The centre .* has moved/);
});

test('it tells what was paid in the period asked about, by Dubai’s calendar', async () => {
  await city.clock.advance(
    msBetween(city.clock.now(), new Date('2030-12-31T23:30+04:00')) / MINUTE_MS,
  );
  const owner = await newOwner(city);
  const { buy, parking } = owner;
  await buy(parking(60));
  await city.clock.advance(60);
  await buy(parking(30));
  await buy(fineOrder(await owner.fine('speeding')));

  const lines = async (message: string) => (await ask(owner, message)).text.split('\n');
  expect((await lines('how much did I pay for parking today')).slice(0, -1)).toEqual([
    'Today (1 Jan 2031), you paid AED 322.00 for all services:',
    'Fine · AED 320.00',
    'Parking · AED 2.00',
  ]);
  for (const [message, opening] of [
    ['and yesterday?', 'Yesterday (31 Dec 2030), you paid AED 4.00 '],
    ['what did I spend this week', 'This week (30 Dec 2030 – 1 Jan 2031), you paid AED 326.00 '],
    ['my spending last week', 'Last week (23 Dec 2030 – 29 Dec 2030), you paid nothing.'],
    ['how much did I pay last month', 'Last month (Dec 2030), you paid AED 4.00 '],
    ['how much did I pay in fines this year', 'This year (2031), you paid AED 322.00 '],
    ['how much have I spent', 'This month (Jan 2031), you paid AED 322.00 '],
    ['كم دفعت للمواقف أمس', 'دفعت أمس (31 ديسمبر 2030) \u20664.00'],
    ['كم دفعت أول أمس', 'لم تدفع شيئًا أول أمس (30 ديسمبر 2030).'],
    ['كم صرفت السنة الماضية', 'دفعت السنة الماضية (2030) \u20664.00'],
  ])
    expect((await lines(message))[0]).toContain(opening);

  for (const [message, opening] of [
    ['how much did I pay for my fine', 'Fine: you last paid AED 320.00, on 1 Jan 2031.'],
    ['what did I pay for parking', 'Parking: you last paid AED 2.00, on 1 Jan 2031.'],
    ['how much did I pay to extend', 'Parking: you last paid AED 2.00, on 1 Jan 2031.'],
    ['how much did my permit cost', 'Permit: you have paid nothing in this app.'],
  ])
    expect((await lines(message))[0]).toBe(opening);
});
