import { linkTo, SESSION_STATUSES } from '@city/domain';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import MapIcon from 'lucide-react-native/icons/map';
import Timer from 'lucide-react-native/icons/timer';
import { defineFeature, running } from '../../define-feature.ts';
import { parkingCards } from './home-cards.tsx';
import { offers } from './offers.ts';
import { correctionView, extensionView, meteredView, parkingView } from './product-views.ts';
import { sessionPages } from './queries.ts';
import { refusals } from './refusals.ts';
import { useSendStops } from './stops.ts';
import { useLocalReminders } from './use-local-reminders.ts';
import { parkingActions } from './vehicle-actions.ts';

const session = { status: SESSION_STATUSES };

export { UnsentStopWarning } from './unsent-stop-warning.tsx';

export const parking = defineFeature({
  products: {
    parking: parkingView,
    parkingExtension: extensionView,
    meteredParking: meteredView,
    parkingCorrection: correctionView,
  },
  homeCards: [parkingCards],
  vehicleActions: [parkingActions],
  readAhead: [(read) => read.list(sessionPages)],
  knownValues: [
    {
      'GET /v1/dashboard': { activeSessions: session },
      'GET /v1/parking/sessions': { sessions: session },
      'GET /v1/parking/sessions/:id': session,
    },
  ],
  refusals,
  entrances: {
    payForParking: { icon: CircleParking, link: linkTo('/parking/start') },
    parkingMap: { icon: MapIcon, link: linkTo('/parking') },
    parkingSessions: { icon: Timer, link: linkTo('/parking/sessions') },
  },
  offers,
  deletionObstacles: {
    parking: {
      link: linkTo('/parking/sessions'),
      en: { title: 'Your parking', detail: 'End it, or let it run out.' },
      ar: { title: 'وقوفك الحالي', detail: 'أنهِه أو انتظر انتهاء مدته.' },
    },
  },
  background: running(useLocalReminders, useSendStops),
});
