import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { homeList } from '../dashboard/index.ts';
import { listRegistrationPapers } from './paper.ts';
import { selectVehicles } from './read-vehicles.ts';
import { refreshRegistrations, selectUnlistedDueVehicles } from './registrations.ts';
import { routes } from './routes.ts';

export { listOwnerIds, saveExpiries, selectDrivers } from './owners.ts';
export type { VehicleUsageCheck } from './parts.ts';
export { anyKeeperOf, anyVehicleOf, anyVehicleWith, findPlates, plateOfVehicle } from './plates.ts';
export { readVehicle, selectVehicles } from './read-vehicles.ts';
export { claimExpiringRegistrations, refreshRegistrations, wasOwnedBy } from './registrations.ts';

export const vehicles = defineFeature({
  routes: [routes],
  home: {
    vehicles: homeList(selectVehicles),
    unlistedDueVehicles: homeList(selectUnlistedDueVehicles),
  },
  documents: { registration: listRegistrationPapers },
  registryCopies: [refreshRegistrations],
  answers: {
    'vehicle.add': {
      en: 'Choose a vehicle registered to you, or type any plate.',
      ar: 'اختر مركبة مسجّلة باسمك، أو أدخل أي لوحة.',
    },
  },
  personalData: { registrations: { rows: ownRows }, vehicles: { rows: ownRows } },
});
