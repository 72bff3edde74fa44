import { DISPUTE_STATUSES, FINE_STATUSES, linkTo } from '@city/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import { defineFeature } from '../../define-feature.ts';
import { fineCards, fineRows } from './entrances.tsx';
import { fineView } from './product-view.tsx';
import { finesApi } from './queries.ts';
import { refusals } from './refusals.ts';

export { FineRow } from './fine-row.tsx';
export { orderFor } from './product-view.tsx';
export { useFinesQuery } from './queries.ts';

export const fines = defineFeature({
  products: { fine: fineView },
  homeCards: [fineCards],
  vehicleRows: [fineRows],
  readAhead: [
    // Only while Home has its card, since this one asks the registry.
    async (read, { unpaidFines }) => unpaidFines.length > 0 && read.list(finesApi.endpoints.fines),
  ],
  knownValues: [
    {
      'GET /v1/fines': {
        fines: { status: FINE_STATUSES, disputes: { timeline: { status: DISPUTE_STATUSES } } },
      },
    },
  ],
  refusals,
  entrances: { fines: { icon: Gavel, link: linkTo('/fines') } },
  offers: { fines: 'fines' },
  deletionObstacles: {
    fine: {
      link: linkTo('/fines'),
      en: {
        title: 'A fine that you paid',
        detail: 'It is not settled yet, and money may come back.',
      },
      ar: { title: 'مخالفة دفعتها', detail: 'لم تُحسم بعد، وقد يُعاد إليك مبلغ.' },
    },
  },
});
