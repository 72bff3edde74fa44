import { gather } from '@city/domain';
import type { Parts } from './define-feature.ts';
import { accounts } from './features/accounts/index.ts';
import { audit } from './features/audit/index.ts';
import { books } from './features/books/index.ts';
import { cases } from './features/cases/index.ts';
import { enforcement } from './features/enforcement/index.ts';
import { fees } from './features/fees/index.ts';
import { fines } from './features/fines/index.ts';
import { forecast } from './features/forecast/index.ts';
import { help } from './features/help/index.ts';
import { locations } from './features/locations/index.ts';
import { overview } from './features/overview/index.ts';
import { parking } from './features/parking/index.ts';
import { payments } from './features/payments/index.ts';
import { permits } from './features/permits/index.ts';
import { reports } from './features/reports/index.ts';
import { staff } from './features/staff/index.ts';
import { vehicleTests } from './features/vehicle-tests/index.ts';
import { zones } from './features/zones/index.ts';

/** In the order of the menu, within each of its groups, and of the Overview. */
export const parts: Parts = gather([
  books,
  parking,
  cases,
  overview,
  permits,
  reports,
  fines,
  help,
  enforcement,
  vehicleTests,
  payments,
  accounts,
  zones,
  locations,
  fees,
  forecast,
  staff,
  audit,
]);
