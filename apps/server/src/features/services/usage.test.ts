import { quickAccess } from '@city/domain';
import { expect, test } from 'vitest';
import { cityForFile, linkToll, newDriver, signIn } from '../../../../../test/support/index.ts';

const city = await cityForFile();
const mostUsed = async (user) => (await user.call('GET /v1/dashboard')).mostUsedServices;
const visit = async (user, service) => {
  await city.pass(1);
  await user.call('POST /v1/services/visits', { body: { service } });
};

test('only a completed action counts, recency breaks ties, and the persona fills the row', async () => {
  const driver = await newDriver(city);
  const toll = await linkToll(driver);
  await driver.buy(toll, 'decline');
  await driver.order({ ...toll, amountFils: 2000 });
  await expect(visit(driver, 'tollRecharge')).rejects.toMatchObject({ code: 'invalidRequest' });
  expect(await mostUsed(driver)).toEqual(['vehicles']);

  await driver.buy(toll);
  await driver.buy(toll);
  await city.pass(1);
  await driver.park(30);
  expect(quickAccess(await mostUsed(driver), 'rider').map(({ key }) => key)).toEqual([
    'tollRecharge',
    'payForParking',
    'vehicles',
    'fareCardRecharge',
  ]);
});

test('visits count once in each of Dubai’s days', async () => {
  const user = await signIn(city);
  await city.pass(14 * 60);
  for (const service of ['rewards', 'rewards', 'rewards', 'accounts']) await visit(user, service);
  expect(await mostUsed(user)).toEqual(['accounts', 'rewards']);

  await city.pass(60);
  for (const service of ['rewards', 'parkingMap']) await visit(user, service);
  expect(await mostUsed(user)).toEqual(['rewards', 'parkingMap', 'accounts']);
});
