import { gather } from '@city/domain';
import type { Parts } from './define-feature.ts';
import { accounts } from './features/accounts/index.ts';
import { assistant } from './features/assistant/index.ts';
import { auditLog } from './features/audit/index.ts';
import { auth } from './features/auth/index.ts';
import { books } from './features/books/index.ts';
import { cases } from './features/cases/index.ts';
import { dashboard } from './features/dashboard/index.ts';
import { documents } from './features/documents/index.ts';
import { enforcement } from './features/enforcement/index.ts';
import { fees } from './features/fees/index.ts';
import { files } from './features/files/index.ts';
import { fines } from './features/fines/index.ts';
import { forecast } from './features/forecast/index.ts';
import { help } from './features/help/index.ts';
import { history } from './features/history/index.ts';
import { licence } from './features/licence/index.ts';
import { locations } from './features/locations/index.ts';
import { notifications } from './features/notifications/index.ts';
import { overview } from './features/overview/index.ts';
import { parking } from './features/parking/index.ts';
import { payments } from './features/payments/index.ts';
import { permits } from './features/permits/index.ts';
import { privacy } from './features/privacy/index.ts';
import { profile } from './features/profile/index.ts';
import { registration } from './features/registration/index.ts';
import { registry } from './features/registry/index.ts';
import { reports } from './features/reports/index.ts';
import { rewards } from './features/rewards/index.ts';
import { secrets } from './features/secrets/index.ts';
import { serviceUsage } from './features/services/index.ts';
import { staff } from './features/staff/index.ts';
import { vehicleTests } from './features/vehicle-tests/index.ts';
import { vehicles } from './features/vehicles/index.ts';
import { zones } from './features/zones/index.ts';

/** Documents, and what a deletion waits for, are listed in this order. */
export const parts: Parts = gather([
  auth,
  staff,
  auditLog,
  cases,
  fees,
  profile,
  notifications,
  files,
  registry,
  zones,
  forecast,
  serviceUsage,
  payments,
  books,
  overview,
  history,
  documents,
  dashboard,
  privacy,
  secrets,
  enforcement,
  assistant,
  help,

  accounts,
  licence,
  vehicles,
  parking,
  permits,
  locations,
  vehicleTests,
  registration,
  fines,
  rewards,
  reports,
]);
