import { DELIVERY_METHODS, RENEWAL_STATUSES } from '@city/domain';
import { Type, type Static } from 'typebox';
import { refusal } from '../define-endpoints.ts';
import { Day, Exact, Fils, Id, Nullable, Text } from '../shapes.ts';

export const Delivery = Type.Union([
  Exact({ method: Type.Enum(['digital', 'kiosk']) }),
  Exact({ method: Type.Literal('courier'), address: Text(1000), mobile: Text(40) }),
]);
export type Delivery = Static<typeof Delivery>;

/** What the registry asks and gives for a renewal today. */
export const RenewalOffer = Type.Object({ feeFils: Fils, lateFeeFils: Fils, newExpiry: Day });
export type RenewalOffer = Static<typeof RenewalOffer>;

export const TooEarly = Type.Object({ state: Type.Literal('tooEarly'), opensOn: Day });

export const RenewalTerms = Type.Object({
  ...RenewalOffer.properties,
  method: Type.Enum(DELIVERY_METHODS),
  deliveryFeeFils: Fils,
});
export type RenewalTerms = Static<typeof RenewalTerms>;

/** Its id is that of the line which paid for it. */
export const Renewal = Type.Object({
  id: Id,
  status: Type.Enum(RENEWAL_STATUSES),
  /** Null until the registry has renewed. */
  newExpiry: Nullable(Day),
  delivery: Delivery,
  amountFils: Fils,
});
export type Renewal = Static<typeof Renewal>;

export const renewals = {
  refusals: {
    renewalTooEarly: refusal<{ opensOn: string }>(409, 'Renewal is not yet open'),
    finesUnpaid: refusal<{ finesFils: number }>(409, 'There are unpaid fines'),
    renewalInProgress: refusal(409, 'A renewal is already in progress'),
    registryUnavailable: refusal(503, 'The registry is not answering'),
    invalidAddress: refusal(422, 'The address is too short or too long'),
    invalidMobile: refusal(422, 'That is not a UAE mobile number'),
  },
};
