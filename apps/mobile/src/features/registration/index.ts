import { linkTo, TEST_STANDINGS } from '@city/domain';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { defineFeature } from '../../define-feature.ts';
import { KNOWN_RENEWAL } from '../renewals/index.ts';
import { registrationCards, renewalTask, showCard } from './entrances.tsx';
import { renewalView } from './product-view.tsx';
import { refusals } from './refusals.ts';

export const registration = defineFeature({
  products: { registrationRenewal: renewalView },
  homeCards: [registrationCards],
  vehicleActions: [showCard],
  vehicleTasks: [renewalTask],
  knownValues: [
    {
      'GET /v1/vehicles/:id/registration': {
        registration: { renewal: { state: ['open', 'tooEarly'], test: TEST_STANDINGS } },
      },
      'GET /v1/registration/renewals/:id': KNOWN_RENEWAL,
    },
  ],
  refusals,
  entrances: { renewRegistration: { icon: CalendarSync, link: linkTo('/registration') } },
  offers: { 'registration.renew': 'renewRegistration' },
  deletionObstacles: {
    registration: {
      link: linkTo('/registration'),
      en: { title: 'A registration renewal', detail: 'The registry is still working on it.' },
      ar: { title: 'تجديد ملكية مركبة', detail: 'ما زال الطلب قيد المعالجة.' },
    },
  },
});
