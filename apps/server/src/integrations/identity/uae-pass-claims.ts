import { normaliseLine, type AccountLevel } from '@city/domain';
import { Type, type Static } from 'typebox';
import { Format } from 'typebox/format';
import type { Identity } from './identity-provider.ts';

const Claim = Type.Optional(Type.Union([Type.String(), Type.Null()]));

export const Claims = Type.Object({
  uuid: Type.String({ minLength: 1 }),
  userType: Type.String(),
  profileType: Type.Optional(Type.Unknown()),
  idn: Claim,
  email: Claim,
  dob: Claim,
  firstnameEN: Claim,
  lastnameEN: Claim,
  fullnameEN: Claim,
  firstnameAR: Claim,
  lastnameAR: Claim,
  fullnameAR: Claim,
});
type Claims = Static<typeof Claims>;

const VISITOR_PROFILE = 2;

/** Full names arrive as slots, some empty: `Given,,,,Family,,`. */
const joinName = (...parts: (string | null | undefined)[]) =>
  normaliseLine(parts.join(' ').replaceAll(',', ' '));

function accountLevelOf({ profileType, userType, idn }: Claims): AccountLevel {
  if (Number(profileType) === VISITOR_PROFILE) return 'visitor';
  // SOP1 proves only an email address and a phone number.
  return idn && ['SOP2', 'SOP3'].includes(userType) ? 'verified' : 'basic';
}

/** `dob` is not a documented claim. Where it is sent, it reads `dd/MM/yyyy`. */
function dobOf({ dob }: Claims): string | null {
  const day = dob?.split('/').reverse().join('-');
  return day && Format.IsDate(day) ? day : null;
}

export function identityFromClaims(claims: Claims): Identity {
  const accountLevel = accountLevelOf(claims);
  const nameEn = joinName(claims.fullnameEN) || joinName(claims.firstnameEN, claims.lastnameEN);
  const nameAr = joinName(claims.fullnameAR) || joinName(claims.firstnameAR, claims.lastnameAR);
  const firstNameEn = joinName(claims.firstnameEN) || nameEn;
  return {
    uuid: claims.uuid,
    accountLevel,
    nationalId: (accountLevel === 'verified' && claims.idn) || null,
    name: { en: nameEn, ar: nameAr || nameEn },
    firstName: { en: firstNameEn, ar: joinName(claims.firstnameAR) || firstNameEn },
    lastNameEn: joinName(claims.lastnameEN),
    email: claims.email && Format.IsEmail(claims.email) ? claims.email : null,
    dob: dobOf(claims),
  };
}
