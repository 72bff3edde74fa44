import { HOUR_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { registrationAnswers } from './answers.ts';
import { selectOpenRenewals } from './read-renewals.ts';
import { remindOfRegistrations } from './remind-of-registrations.ts';
import { renewalProduct } from './renewal-product.ts';
import { routes } from './routes.ts';
import { renewals } from './send-renewal.ts';

export const registration = defineFeature({
  routes: [routes],
  deliveries: [renewals],
  schedules: [{ name: 'remind-of-registrations', everyMs: HOUR_MS, run: remindOfRegistrations }],
  products: { registrationRenewal: renewalProduct },
  answers: registrationAnswers,
  blocksDeletion: { registration: selectOpenRenewals },
  personalData: {
    registration_checklists: { rows: ownRows },
    registration_renewals: { rows: ownRows },
  },
});
