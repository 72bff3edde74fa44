import { DELIVERY_METHODS, RENEWAL_STATUSES } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';

export { DoneButton, InProgressAlert, Outcome } from './outcome.tsx';
export { Terms } from './terms.tsx';
export { useDelivery } from './use-delivery.ts';
export { useFollowRenewal } from './use-follow-renewal.ts';

export const KNOWN_RENEWAL = { status: RENEWAL_STATUSES, delivery: { method: DELIVERY_METHODS } };

export const renewals = defineFeature({ refusals });
