import { DELIVERY_METHODS, RENEWAL_STATUSES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Fils, Id, Localised, Moment, Nullable, Text } from '../shapes.ts';

const Delivery = Type.Union([
  Exact({ method: Type.Enum(['digital', 'kiosk']) }),
  Exact({ method: Type.Literal('courier'), address: Text(1000), mobile: Text(40) }),
]);
export type Delivery = Static<typeof Delivery>;

const offer = { feeFils: Fils, lateFeeFils: Fils, newExpiry: Day };

/** A licence as the registry gives it, with its word on renewing today. */
export const RegisteredLicence = Type.Object({
  number: Type.String(),
  class: Localised,
  expiry: Day,
  eyeTestValidUntil: Nullable(Day),
  renewal: Type.Union([
    Type.Object({ state: Type.Literal('open'), ...offer }),
    Type.Object({ state: Type.Literal('tooEarly'), opensOn: Day }),
    Type.Object({ state: Type.Literal('finesUnpaid'), finesFils: Fils }),
    Type.Object({ state: Type.Literal('roadTestRequired') }),
  ]),
});
export type RegisteredLicence = Static<typeof RegisteredLicence>;

const Licence = Type.Object({ ...RegisteredLicence.properties, readAt: Moment });
export type Licence = Static<typeof Licence>;

const RenewalOrder = Exact({ product: Type.Literal('licenceRenewal'), delivery: Delivery });

const RenewalItem = Type.Object({
  product: Type.Literal('licenceRenewal'),
  licenceNumber: Type.String(),
  ...offer,
  method: Type.Enum(DELIVERY_METHODS),
  deliveryFeeFils: Fils,
});

/** Its id is that of the purchase which paid for it. */
const LicenceRenewal = Type.Object({
  id: Id,
  status: Type.Enum(RENEWAL_STATUSES),
  /** Null until the registry has renewed. */
  newExpiry: Nullable(Day),
  delivery: Delivery,
  amountFils: Fils,
});
export type LicenceRenewal = Static<typeof LicenceRenewal>;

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
    response: LicenceRenewal,
  },
});

export const licence = {
  endpoints,
  products: [{ order: RenewalOrder, item: RenewalItem }],
  home: { licenceExpiry: Nullable(Day), openRenewalId: Nullable(Id) },
  refusals: {
    eyeTestRequired: refusal(409, 'The eye test is missing or has expired'),
    noLicence: refusal(404, 'The registry has no licence for the user'),
    renewalTooEarly: refusal<{ opensOn: string }>(409, 'The licence is not yet open for renewal'),
    finesUnpaid: refusal<{ finesFils: number }>(409, 'There are unpaid fines'),
    roadTestRequired: refusal(409, 'The licence expired too long ago'),
    renewalInProgress: refusal(409, 'A renewal is already in progress'),
    registryUnavailable: refusal(503, 'The licence registry is not answering'),
    invalidAddress: refusal(422, 'The address is too short or too long'),
    invalidMobile: refusal(422, 'That is not a UAE mobile number'),
  },
};
