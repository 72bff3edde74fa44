export { NoVehicles } from './no-vehicles.tsx';
export { useLinkedVehicleChoice, useVehicleChoice } from './use-vehicle-choice.ts';
export { VehicleRows } from './vehicle-rows.tsx';
