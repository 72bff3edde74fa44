import { linkTo, needsRenewing } from '@city/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import { serverNow } from '../../api/index.ts';
import { defineFeature } from '../../define-feature.ts';
import { KNOWN_RENEWAL } from '../renewals/index.ts';
import { licenceCards } from './alerts.tsx';
import { renewalView } from './product-view.tsx';
import { licenceApi } from './queries.ts';
import { refusals } from './refusals.ts';

export const licence = defineFeature({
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
      'GET /v1/licence/renewals/:id': KNOWN_RENEWAL,
    },
  ],
  refusals,
  entrances: { renewLicence: { icon: IdCard, link: linkTo('/licence') } },
  offers: { 'licence.renew': 'renewLicence' },
  documents: {
    licence: {
      icon: IdCard,
      heading: { en: 'Licence', ar: 'الرخصة' },
      noneHint: {
        en: 'A licence appears here when the registry lists one under your Emirates ID.',
        ar: 'تظهر الرخصة هنا إذا كانت مسجلة بهويتك الإماراتية.',
      },
    },
  },
  deletionObstacles: {
    renewal: {
      link: linkTo('/licence'),
      en: { title: 'Your licence renewal', detail: 'The registry is still working on it.' },
      ar: { title: 'تجديد رخصتك', detail: 'ما زال الطلب قيد المعالجة.' },
    },
  },
});
