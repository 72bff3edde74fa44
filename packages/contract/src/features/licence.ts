import { DELIVERY_METHODS, RENEWAL_STATUSES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints } from '../define-endpoints.ts';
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

export const RenewalOrder = Exact({ product: Type.Literal('licenceRenewal'), delivery: Delivery });

export const RenewalItem = Type.Object({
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

export const licenceEndpoints = defineEndpoints({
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
