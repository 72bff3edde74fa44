import { PERMIT_STATUSES, PERMIT_TYPES } from '@city/domain';
import { defineService } from '../../define-service.ts';
import { permitCards } from './home-cards.tsx';
import { permitView } from './product-view.tsx';
import { permitList, permitRecord } from './queries.ts';

const permit = { type: PERMIT_TYPES, status: PERMIT_STATUSES };

export const permits = defineService({
  products: { permit: permitView },
  homeCards: [permitCards],
  readAhead: [async (read) => read.records(permitRecord, await read.list(permitList))],
  knownValues: [
    {
      'GET /v1/dashboard': { permits: permit },
      'GET /v1/permits': permit,
      'GET /v1/permits/:id': { ...permit, timeline: { status: PERMIT_STATUSES } },
      'GET /v1/permits/offers': { offers: { type: PERMIT_TYPES } },
    },
  ],
});
