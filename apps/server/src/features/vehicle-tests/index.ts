import { MINUTE_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { advanceBookings } from './advance-bookings.ts';
import { testAnswers } from './answers.ts';
import { bookingsAtCentres, cancelStrandedBookings } from './centre-changes.ts';
import { effectOnBookings } from './fee-effect.ts';
import { listPasses } from './paper.ts';
import { selectComingTests } from './read-bookings.ts';
import { routes } from './routes.ts';
import { support } from './support.ts';
import { hasComingTest, testProduct } from './test-product.ts';

export const vehicleTests = defineFeature({
  routes: [routes],
  jobs: [cancelStrandedBookings],
  ...support,
  schedules: [{ name: 'advance-bookings', everyMs: MINUTE_MS, run: advanceBookings }],
  products: { vehicleTest: testProduct },
  home: { comingTests: homeList(selectComingTests) },
  documents: { testPass: listPasses },
  usesVehicle: [hasComingTest],
  answers: testAnswers,
  blocksDeletion: { test: selectComingTests },
  locationUsers: [bookingsAtCentres],
  feeEffects: [effectOnBookings],
  personalData: { test_bookings: { rows: ownRows } },
});
