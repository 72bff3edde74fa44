export { HomeVehicles } from './home-vehicles.tsx';
export { NoVehicles } from './no-vehicles.tsx';
export { useLinkedVehicleChoice, useVehicleChoice } from './use-vehicle-choice.ts';
