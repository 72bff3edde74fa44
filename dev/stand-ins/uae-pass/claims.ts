import { hash } from 'node:crypto';
import type { Person } from '../people.ts';

const stableUuid = (key: string) =>
  hash('md5', key).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Each kind of account gets only the claims that UAE PASS lists for it. None has a date of birth. */
export function claimsOf({ key, account, emiratesId, firstName, lastName }: Person, scope: string) {
  const uuid = stableUuid(key);
  const basic = {
    uuid,
    sub: `UAEPASS/${uuid}`,
    userType: 'SOP1',
    email: `${key}@people.example`,
    mobile: '971500000000',
    firstnameEN: firstName.en,
    lastnameEN: lastName.en,
  };
  if (account === 'basic') return basic;

  const named = {
    ...basic,
    userType: 'SOP3',
    firstnameAR: firstName.ar,
    lastnameAR: lastName.ar,
    fullnameEN: `${firstName.en},,,, ${lastName.en},,`,
    fullnameAR: `${firstName.ar},,,,${lastName.ar},,`,
  };
  if (account === 'verified') return { ...named, idn: emiratesId, idType: 'ID' };
  return { ...named, ...(scope.includes(':profileType') && { profileType: '2' }) };
}
