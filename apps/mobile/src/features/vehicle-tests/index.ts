import { BOOKING_STATUSES, linkTo } from '@city/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { defineFeature } from '../../define-feature.ts';
import { testCards, testRows } from './cards.tsx';
import { testView } from './product-view.tsx';
import { bookingList } from './queries.ts';
import { refusals } from './refusals.ts';

export { useNextTest } from './use-next-test.ts';

const booking = { status: BOOKING_STATUSES };

export const vehicleTests = defineFeature({
  products: { vehicleTest: testView },
  homeCards: [testCards],
  vehicleRows: [testRows],
  readAhead: [(read) => read.list(bookingList)],
  knownValues: [
    {
      'GET /v1/dashboard': { comingTests: booking },
      'GET /v1/vehicle-tests': booking,
      'GET /v1/vehicle-tests/:id': booking,
    },
  ],
  refusals,
  entrances: {
    bookVehicleTest: { icon: CalendarPlus, link: linkTo('/vehicle-tests/book') },
    vehicleTests: { icon: QrCode, link: linkTo('/vehicle-tests') },
  },
  offers: { 'test.book': 'bookVehicleTest', 'test.list': 'vehicleTests' },
  documents: {
    testPass: {
      icon: QrCode,
      heading: { en: 'Test passes', ar: 'مواعيد الفحص' },
      noneHint: {
        en: 'A pass appears here when you book a vehicle test.',
        ar: 'تظهر بطاقة الموعد هنا عند حجز فحص فني.',
      },
    },
  },
  deletionObstacles: {
    test: {
      link: linkTo('/vehicle-tests'),
      en: { title: 'A vehicle test', detail: 'Attend it, or cancel the booking.' },
      ar: { title: 'فحص مركبة', detail: 'احضر الموعد أو ألغِ الحجز.' },
    },
  },
});
