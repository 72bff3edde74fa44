import { expect, test } from 'vitest';
import { newOwner } from '../../../../../test/support/fines.ts';
import { cityForFile, signIn } from '../../../../../test/support/index.ts';
import {
  ALWAYS_OPEN,
  findLocation,
  slotAfter,
  testOrder,
} from '../../../../../test/support/vehicle-tests.ts';

const city = await cityForFile();
const centre = await findLocation(city, ALWAYS_OPEN);

const otherTests = ({ call, vehicle }) =>
  call('GET /v1/vehicles/:id/other-tests', { params: vehicle });

test('an owner is told of another account’s booking, while a stranger learns nothing and blocks nothing', async () => {
  const slot = slotAfter(city, 48);
  const owner = await newOwner(city);
  const user = await signIn(city);
  const stranger = {
    ...user,
    vehicle: await user.call('POST /v1/vehicles', { body: { plate: owner.plate } }),
  };

  await stranger.buy(testOrder(stranger, centre, slot));
  expect(await otherTests(owner)).toEqual([
    { slot, centre: expect.objectContaining({ id: centre.id }) },
  ]);
  expect(await owner.buy(testOrder(owner, centre, slot))).toMatchObject({ stage: 'delivered' });
  expect(await otherTests(owner)).toHaveLength(1);
  expect(await otherTests(stranger)).toEqual([]);

  owner.person.vehicles.pop();
  expect(await otherTests(owner)).toEqual([]);
});
