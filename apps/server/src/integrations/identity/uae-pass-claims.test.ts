import { expect, test } from 'vitest';
import { identityFromClaims } from './uae-pass-claims.ts';

const claims = {
  uuid: 'u',
  userType: 'SOP2',
  idn: '784199000000011',
  firstnameEN: 'Hind',
  lastnameEN: 'Ali',
};

test('a birth date is read day first, and one that cannot be is dropped', () => {
  expect(identityFromClaims({ ...claims, dob: '03/04/1990' }).dob).toBe('1990-04-03');
  expect(identityFromClaims({ ...claims, dob: '31/02/1990' }).dob).toBeNull();
});

test('an unverified account’s Emirates ID is not believed', () => {
  expect(identityFromClaims({ ...claims, userType: 'SOP1' })).toMatchObject({
    accountLevel: 'basic',
    nationalId: null,
  });
});

test('empty name slots and a missing Arabic name still give a name', () => {
  expect(identityFromClaims({ ...claims, fullnameEN: ',,,, ,,' }).name).toEqual({
    en: 'Hind Ali',
    ar: 'Hind Ali',
  });
});

test('a malformed email is dropped, since the acquirer would refuse every payment over it', () => {
  expect(identityFromClaims({ ...claims, email: 'hind@' }).email).toBeNull();
});
