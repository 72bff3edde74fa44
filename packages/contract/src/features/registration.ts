import { TEST_STANDINGS } from '@city/domain';
import { Type, type Static } from 'typebox';
import { defineEndpoints, refusal } from '../define-endpoints.ts';
import { ById, Day, Exact, Fils, Id, Moment, Nullable, Plate } from '../shapes.ts';
import { Delivery, Renewal, RenewalOffer, RenewalTerms, TooEarly } from './renewals.ts';

const Checklist = Type.Object({
  state: Type.Literal('open'),
  ...RenewalOffer.properties,
  /** The vehicle's unpaid fines, with their fees. */
  finesFils: Fils,
  insuredUntil: Nullable(Day),
  test: Type.Enum(TEST_STANDINGS),
});
export type Checklist = Static<typeof Checklist>;

/** The registry's word on renewing one vehicle's registration today. */
export const Registration = Type.Object({
  plate: Plate,
  expiry: Day,
  renewal: Type.Union([Checklist, TooEarly]),
});
export type Registration = Static<typeof Registration>;

const product = Type.Literal('registrationRenewal');

const endpoints = defineEndpoints({
  'GET /v1/vehicles/:id/registration': {
    audience: 'user',
    summary: 'Ask the registry what renewing needs, or read our copy while that is not answering',
    params: ById,
    response: Type.Object({
      /** Null unless the registry lists the vehicle as the user's. */
      registration: Nullable(Type.Object({ ...Registration.properties, readAt: Moment })),
      isStale: Type.Boolean(),
      openRenewalId: Nullable(Id),
    }),
  },
  'GET /v1/registration/renewals/:id': {
    audience: 'user',
    summary: 'Follow a registration’s renewal that is paid for',
    params: ById,
    response: Type.Object({ ...Renewal.properties, plate: Plate }),
  },
});

export const registration = {
  endpoints,
  products: [
    {
      order: Exact({ product, vehicleId: Id, delivery: Delivery }),
      item: Type.Object({ product, plate: Plate, ...RenewalTerms.properties }),
    },
  ],
  refusals: {
    notTheOwner: refusal(409, 'The registry does not list the vehicle as the user’s'),
    insuranceRequired: refusal<{ until: string }>(409, 'Insurance must cover the whole new term'),
    vehicleTestRequired: refusal(409, 'The vehicle must pass a test first'),
  },
};
