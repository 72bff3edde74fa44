import { linkTo, PERMIT_STATUSES, PERMIT_TYPES } from '@city/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgePlus from 'lucide-react-native/icons/badge-plus';
import { defineFeature } from '../../define-feature.ts';
import { permitCards } from './home-cards.tsx';
import { permitView } from './product-view.tsx';
import { permitList, permitRecord } from './queries.ts';
import { refusals } from './refusals.ts';
import { permitRows } from './vehicle-rows.ts';

const permit = { type: PERMIT_TYPES, status: PERMIT_STATUSES };

export const permits = defineFeature({
  products: { permit: permitView },
  homeCards: [permitCards],
  vehicleRows: [permitRows],
  readAhead: [async (read) => read.records(permitRecord, await read.list(permitList))],
  knownValues: [
    {
      'GET /v1/dashboard': { permits: permit },
      'GET /v1/permits': permit,
      'GET /v1/permits/:id': { ...permit, timeline: { status: PERMIT_STATUSES } },
      'GET /v1/permits/offers': { offers: { type: PERMIT_TYPES } },
    },
  ],
  refusals,
  entrances: {
    permits: { icon: BadgeCheck, link: linkTo('/permits') },
    applyForPermit: { icon: BadgePlus, link: linkTo('/permits/apply') },
  },
  offers: { 'permit.apply': 'applyForPermit', 'permit.list': 'permits' },
  documents: {
    permit: {
      icon: BadgeCheck,
      heading: { en: 'Permits', ar: 'التصاريح' },
      noneHint: {
        en: 'A permit appears here once it is approved.',
        ar: 'يظهر التصريح هنا بعد الموافقة عليه.',
      },
    },
  },
  deletionObstacles: {
    permit: {
      link: linkTo('/permits'),
      en: { title: 'A permit or application', detail: 'Cancel it, or wait until it ends.' },
      ar: { title: 'تصريح أو طلب تصريح', detail: 'ألغِه أو انتظر انتهاءه.' },
    },
    review: {
      link: linkTo('/permits'),
      en: {
        title: 'An application under review',
        detail: 'An officer has it. We will tell you the decision.',
      },
      ar: { title: 'طلب قيد المراجعة', detail: 'الطلب لدى الموظف المختص، وسنبلغك بالقرار.' },
    },
  },
});
