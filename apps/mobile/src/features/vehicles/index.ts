import { linkTo } from '@city/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import { defineFeature } from '../../define-feature.ts';
import { refusals } from './refusals.ts';

export { HomeVehicles } from './home-vehicles.tsx';
export { NoVehicles } from './no-vehicles.tsx';
export type { VehicleActions, VehicleRows, VehicleTask } from './parts.ts';
export { useAddRegistered } from './use-add-registered.ts';
export { useLinkedVehicleChoice, useVehicleChoice } from './use-vehicle-choice.ts';
export { VehicleChoiceRow } from './vehicle-choice-row.tsx';
export { vehicleName } from './vehicle-rows.tsx';

export const vehicles = defineFeature({
  refusals,
  entrances: { vehicles: { icon: CarFront, link: linkTo('/vehicles') } },
  offers: {
    'vehicle.add': () => ({
      name: { en: 'Add a vehicle', ar: 'إضافة مركبة' },
      link: linkTo('/vehicles/add'),
    }),
  },
  documents: {
    registration: {
      icon: CarFront,
      heading: { en: 'Vehicles', ar: 'المركبات' },
      noneHint: {
        en: 'A registration appears here when the registry lists a vehicle as your own.',
        ar: 'تظهر الملكية هنا إذا كانت المركبة مسجلة باسمك.',
      },
    },
  },
});
