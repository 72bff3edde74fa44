import { gather } from '../basics/gather.ts';
import { accounts } from './accounts/service.ts';
import { fines } from './fines/service.ts';
import { help } from './help/service.ts';
import { licence } from './licence/service.ts';
import { locations } from './locations/service.ts';
import { parking } from './parking/service.ts';
import { permits } from './permits/service.ts';
import { registration } from './registration/service.ts';
import { reports } from './reports/service.ts';
import { rewards } from './rewards/service.ts';
import { vehicleTests } from './vehicle-tests/service.ts';
import { vehicles } from './vehicles/service.ts';

/** In the order of the Services tab, within each of its groups. */
export const DECLARED = gather([
  parking,
  permits,
  fines,
  licence,
  registration,
  vehicleTests,
  locations,
  vehicles,
  accounts,
  rewards,
  reports,
  help,
]);
