import { addMinutes } from '@city/domain';
import { expect, test } from 'vitest';
import { newOwner } from '../../../../../test/support/fines.ts';
import { cityForFile } from '../../../../../test/support/index.ts';

const city = await cityForFile();
const { fines } = city.standIns.registry;
fines.webhooks.areSent = false;

test.each([
  ['licence', () => ['GET /v1/licence'], { licence: { renewal: { state: 'open' } } }],
  [
    'registration',
    ({ id }) => ['GET /v1/vehicles/:id/registration', { params: { id } }],
    { registration: { renewal: { finesFils: 0 } } },
  ],
])('a wrong fine that we have not heard of does not hold up the %s', async (_, read, expected) => {
  const owner = await newOwner(city, { expiresInDays: 10 });
  await owner.buy(owner.parking(90));
  await fines.issue('unpaidParking', { plate: owner.plate, zoneId: 'Z214' }, owner.person);
  expect(await owner.call(...read(owner.vehicle))).toMatchObject(expected);
});

test('a wrong fine is not offered for payment while a worker has claimed it and not yet examined it', async () => {
  const owner = await newOwner(city);
  await owner.buy(owner.parking(90));
  await city.pass(12);
  const { revision, status, ...details } = await fines.issue('unpaidParking', {
    plate: owner.plate,
    zoneId: 'Z214',
  });
  const claimedUntil = addMinutes(city.clock.now(), 1);
  await city.db
    .insertInto('fines')
    .values({ number: details.number, revision, status, details, due_at: claimedUntil })
    .execute();
  await city.db
    .updateTable('fines')
    .set({ user_id: (await owner.call('GET /v1/profile')).id })
    .where('number', '=', details.number)
    .execute();

  expect(await owner.list()).toMatchObject([{ status: 'cancelling' }]);
});
