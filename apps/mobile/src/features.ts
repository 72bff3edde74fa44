import { gather, keysOf } from '@city/domain';
import type { Parts } from './define-feature.ts';
import { accounts } from './features/accounts/index.ts';
import { dashboard } from './features/dashboard/index.ts';
import { documents } from './features/documents/index.ts';
import { files } from './features/files/index.ts';
import { fines } from './features/fines/index.ts';
import { help } from './features/help/index.ts';
import { history } from './features/history/index.ts';
import { licence } from './features/licence/index.ts';
import { locations } from './features/locations/index.ts';
import { notifications } from './features/notifications/index.ts';
import { parking } from './features/parking/index.ts';
import { knownPurchases, payments } from './features/payments/index.ts';
import { permits } from './features/permits/index.ts';
import { privacy } from './features/privacy/index.ts';
import { profile } from './features/profile/index.ts';
import { registration } from './features/registration/index.ts';
import { renewals } from './features/renewals/index.ts';
import { reports } from './features/reports/index.ts';
import { rewards } from './features/rewards/index.ts';
import { vehicleTests } from './features/vehicle-tests/index.ts';
import { vehicles } from './features/vehicles/index.ts';
import { zones } from './features/zones/index.ts';

/** Home's cards of equal urgency come in this order. */
const declared = gather([
  help,
  dashboard,
  payments,
  documents,
  history,
  privacy,
  profile,
  files,
  zones,
  vehicles,

  parking,
  permits,
  fines,
  renewals,
  licence,
  vehicleTests,
  registration,
  accounts,
  rewards,
  locations,
  reports,
  notifications,
]);

export const parts: Parts = {
  ...declared,
  knownValues: [...declared.knownValues, knownPurchases(keysOf(declared.products))],
};
