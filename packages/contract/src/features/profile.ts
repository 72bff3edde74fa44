import { ACCOUNT_LEVELS, PERSONAS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
import { Day, Exact, Id, Locale, Localised, Nullable } from '../shapes.ts';

const Persona = Type.Enum(PERSONAS);

export const Profile = Type.Object({
  id: Id,
  name: Localised,
  firstName: Localised,
  accountLevel: Type.Enum(ACCOUNT_LEVELS),
  nationalId: Nullable(Type.String()),
  dob: Nullable(Day),
  /** Null until Profile setup is saved. */
  persona: Nullable(Persona),
  locale: Locale,
  eligibility: Type.Object({ determination: Type.Boolean(), seniorCitizen: Type.Boolean() }),
});
export type Profile = Static<typeof Profile>;

export const profileEndpoints = defineEndpoints({
  'GET /v1/profile': { audience: 'user', summary: 'Read the profile', response: Profile },
  'PATCH /v1/profile': {
    audience: 'user',
    summary: 'Change the persona or the language',
    body: Exact({ persona: Type.Optional(Persona), locale: Type.Optional(Locale) }),
    response: Profile,
  },
});
