import { DELIVERY_METHODS, needsRenewing, RENEWAL_STATUSES } from '@city/domain';
import { serverNow } from '../../api/index.ts';
import { defineService } from '../../define-service.ts';
import { licenceCards } from './alerts.tsx';
import { renewalView } from './product-view.tsx';
import { licenceApi } from './queries.ts';

export const licence = defineService({
  products: { licenceRenewal: renewalView },
  homeCards: [licenceCards],
  readAhead: [
    async (read, { licenceExpiry, openRenewalId }) => {
      // Only while Home has its card, since this one asks the registry.
      if (licenceExpiry && needsRenewing(licenceExpiry, serverNow()))
        await read.list(licenceApi.endpoints.licence);
      if (openRenewalId) await read.records(licenceApi.endpoints.renewal, [{ id: openRenewalId }]);
    },
  ],
  knownValues: [
    {
      'GET /v1/licence': {
        licence: { renewal: { state: ['open', 'tooEarly', 'finesUnpaid', 'roadTestRequired'] } },
      },
      'GET /v1/licence/renewals/:id': {
        status: RENEWAL_STATUSES,
        delivery: { method: DELIVERY_METHODS },
      },
    },
  ],
});
