import { gather, keysOf } from '@city/domain';
import type { Parts } from './define-service.ts';
import { accounts } from './features/accounts/index.ts';
import { documents } from './features/documents/index.ts';
import { history } from './features/history/index.ts';
import { licence } from './features/licence/index.ts';
import { locations } from './features/locations/index.ts';
import { notifications } from './features/notifications/index.ts';
import { parking } from './features/parking/index.ts';
import { knownPurchases, paymentCards } from './features/payments/index.ts';
import { permits } from './features/permits/index.ts';
import { privacy } from './features/privacy/index.ts';
import { reports } from './features/reports/index.ts';
import { rewards } from './features/rewards/index.ts';
import { vehicleTests } from './features/vehicle-tests/index.ts';
import { zones } from './features/zones/index.ts';

const declared = gather([
  parking,
  permits,
  licence,
  vehicleTests,
  accounts,
  rewards,
  reports,
  notifications,
  zones,
  locations,
  documents,
  history,
  privacy,
]);

export const parts: Parts = {
  ...declared,
  homeCards: [paymentCards, ...declared.homeCards],
  knownValues: [...declared.knownValues, knownPurchases(keysOf(declared.products))],
};
