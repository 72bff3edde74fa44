import { expect, test } from 'vitest';
import { cityForFile, newDriver } from '../../../../../test/support/index.ts';

const city = await cityForFile();

test('drivers who open Home at the same moment each see their own', async () => {
  const drivers = await Array.fromAsync({ length: 6 }, () => newDriver(city));
  for (const driver of drivers.slice(0, 3)) await driver.park(30);
  const open = (driver) => driver.call('GET /v1/dashboard');
  const crowd = [...drivers, ...drivers.toReversed()];

  const oneByOne = await Array.fromAsync(crowd, open);
  expect(new Set(oneByOne.map(({ vehicles }) => vehicles[0].id)).size).toBe(6);
  for (let round = 0; round < 3; round++)
    expect(await Promise.all(crowd.map(open))).toEqual(oneByOne);
});
