import { gather } from '@city/domain';
import { accounts } from './features/accounts.ts';
import { fines } from './features/fines.ts';
import { help } from './features/help.ts';
import { licence } from './features/licence.ts';
import { locations } from './features/locations.ts';
import { parking } from './features/parking.ts';
import { permits } from './features/permits.ts';
import { registration } from './features/registration.ts';
import { renewals } from './features/renewals.ts';
import { reports } from './features/reports.ts';
import { rewards } from './features/rewards.ts';
import { vehicleTests } from './features/vehicle-tests.ts';
import { vehicles } from './features/vehicles.ts';
import { zones } from './features/zones.ts';

export type * from './features/accounts.ts';
export type * from './features/fines.ts';
export type * from './features/help.ts';
export type * from './features/licence.ts';
export type * from './features/locations.ts';
export type * from './features/parking.ts';
export type * from './features/permits.ts';
export type * from './features/registration.ts';
export type * from './features/renewals.ts';
export type * from './features/reports.ts';
export type * from './features/rewards.ts';
export type * from './features/vehicle-tests.ts';
export type * from './features/vehicles.ts';
export type * from './features/zones.ts';

export const services = gather([
  help,
  vehicles,
  zones,
  parking,
  accounts,
  rewards,
  permits,
  reports,
  fines,
  renewals,
  licence,
  registration,
  locations,
  vehicleTests,
]);
