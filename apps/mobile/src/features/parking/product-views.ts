import { linkTo, PARKING_FAILURE_TITLES, TRANSACTION_KIND_NAMES } from '@city/domain';
import type { ProductView } from '../payments/index.ts';
import { sessionLink } from './links.ts';
import { StaySummary } from './stay-summary.tsx';

export const parkingView: ProductView<'parking'> = {
  name: TRANSACTION_KIND_NAMES.parking,
  Summary: StaySummary,
  waitingTitle: { en: 'Not covered yet', ar: 'وقوفك غير مدفوع بعد' },
  failureTitle: PARKING_FAILURE_TITLES.parking,
  form: ({ zoneId, vehicleId, durationMinutes }) =>
    linkTo('/parking/start', { zone: zoneId, vehicle: vehicleId, minutes: durationMinutes }),
  destination: sessionLink,
};

export const extensionView: ProductView<'parkingExtension'> = {
  name: { en: 'Parking extension', ar: 'تمديد الوقوف' },
  Summary: StaySummary,
  waitingTitle: { en: 'Not extended yet', ar: 'لم يتم التمديد بعد' },
  failureTitle: PARKING_FAILURE_TITLES.parkingExtension,
  form: ({ sessionId, durationMinutes }) =>
    linkTo('/parking/sessions/:id/extend', { id: sessionId, minutes: durationMinutes }),
  destination: sessionLink,
};

export const meteredView: ProductView<'meteredParking'> = {
  ...parkingView,
  isChargedLater: true,
  Summary: StaySummary,
  form: ({ zoneId, vehicleId, durationMinutes }) =>
    linkTo('/parking/start', { zone: zoneId, vehicle: vehicleId, limit: durationMinutes }),
};

export const correctionView: ProductView<'parkingCorrection'> = {
  name: { en: 'Parking correction', ar: 'تصحيح الوقوف' },
  Summary: StaySummary,
  waitingTitle: { en: 'Not moved yet', ar: 'لم يتم النقل بعد' },
  failureTitle: PARKING_FAILURE_TITLES.parkingCorrection,
  form: ({ sessionId, zoneId, vehicleId }) =>
    linkTo('/parking/sessions/:id/correct', { id: sessionId, zone: zoneId, vehicle: vehicleId }),
  destination: sessionLink,
};
