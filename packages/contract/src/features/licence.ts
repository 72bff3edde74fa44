import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Fils, Id, Localised, Moment, Nullable } from '../shapes.ts';
import { Delivery, Renewal, RenewalOffer, RenewalTerms, TooEarly } from './renewals.ts';

/** A licence as the registry gives it, with its word on renewing today. */
export const RegisteredLicence = Type.Object({
  number: Type.String(),
  class: Localised,
  expiry: Day,
  eyeTestValidUntil: Nullable(Day),
  /** As for a driver under 21. */
  isEyeTestWaived: Type.Optional(Type.Boolean()),
  renewal: Type.Union([
    Type.Object({ state: Type.Literal('open'), ...RenewalOffer.properties }),
    TooEarly,
    Type.Object({
      state: Type.Literal('finesUnpaid'),
      finesFils: Fils,
      /** What holds once they are paid. */
      offer: Type.Optional(RenewalOffer),
    }),
    Type.Object({ state: Type.Literal('roadTestRequired') }),
  ]),
});
export type RegisteredLicence = Static<typeof RegisteredLicence>;

const Licence = Type.Object({ ...RegisteredLicence.properties, readAt: Moment });
export type Licence = Static<typeof Licence>;

const RenewalOrder = Exact({
  product: Type.Literal('licenceRenewal'),
  delivery: Delivery,
  /** What the purchase's other lines pay in fines. */
  finesFils: Type.Optional(Fils),
});

const RenewalItem = Type.Object({
  product: Type.Literal('licenceRenewal'),
  licenceNumber: Type.String(),
  ...RenewalTerms.properties,
});

const endpoints = defineEndpoints({
  'GET /v1/licence': {
    audience: 'user',
    summary: 'Read the user’s licence from the registry, or our copy while that is not answering',
    response: Type.Object({
      licence: Nullable(Licence),
      isStale: Type.Boolean(),
      openRenewalId: Nullable(Id),
    }),
  },
  'GET /v1/licence/renewals/:id': {
    audience: 'user',
    summary: 'Follow a renewal that is paid for',
    params: ById,
    response: Renewal,
  },
});

export const licence = {
  endpoints,
  products: [{ order: RenewalOrder, item: RenewalItem }],
  home: { licenceExpiry: Nullable(Day), openRenewalId: Nullable(Id) },
  refusals: {
    eyeTestRequired: refusal(409, 'The eye test is missing or has expired'),
    noLicence: refusal(404, 'The registry has no licence for the user'),
    roadTestRequired: refusal(409, 'The licence expired too long ago'),
  },
};
