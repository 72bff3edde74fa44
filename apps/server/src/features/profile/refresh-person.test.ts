import { expect, test } from 'vitest';
import { cityForFile, signIn } from '../../../../../test/support/index.ts';

const city = await cityForFile();

test('a birth date and flags that a sign-in missed are filled in soon after the registry is back', async () => {
  city.standIns.availability.set('registry', 'down');
  const { call, profile } = await signIn(city, { isSenior: true, dateOfBirth: '1950-02-03' });
  await city.pass(1);
  expect(profile).toMatchObject({ dob: null, eligibility: { seniorCitizen: false } });

  city.standIns.availability.reset();
  await city.pass(1);
  expect(await call('GET /v1/profile')).toMatchObject({
    dob: '1950-02-03',
    eligibility: { seniorCitizen: true },
  });
});
