import { HOUR_MS, SECOND_MS } from '@city/domain';
import type { Feature } from '../../platform/feature.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { LicenceContext } from './context.ts';
import { readFreshLicence } from './licence-copy.ts';
import { findOpenRenewalId, readRenewal } from './read-renewals.ts';
import { refreshRecords } from './refresh-records.ts';
import { remindOfExpiries } from './remind-of-expiries.ts';
import { renewalJob, RETRY_MS, retryRenewals, sendRenewal } from './send-renewal.ts';

export function licenceFeature(context: LicenceContext): Feature {
  const { db } = context;
  return {
    routes: {
      'GET /v1/licence': async ({ userId }) => {
        const openRenewalId = await findOpenRenewalId(db, userId);
        const { licence, isStale } = await readFreshLicence(context, userId);
        if (isStale && !licence) throw new Refusal('registryUnavailable');
        return { licence, isStale, openRenewalId };
      },
      'GET /v1/licence/renewals/:id': ({ userId, params: { id } }) =>
        readRenewal(db, { userId, id }),
    },
    jobs: [renewalJob.handle((key) => sendRenewal(context, key))],
    schedules: [
      { name: 'retry-renewals', everyMs: RETRY_MS, run: () => retryRenewals(context) },
      { name: 'refresh-records', everyMs: 10 * SECOND_MS, run: () => refreshRecords(context) },
      { name: 'remind-of-expiries', everyMs: HOUR_MS, run: () => remindOfExpiries(context) },
    ],
  };
}
