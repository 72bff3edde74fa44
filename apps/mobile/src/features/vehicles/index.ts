export { AddVehicleScreen } from './add-vehicle-screen.tsx';
export { NoVehicles } from './no-vehicles.tsx';
export { PlateFields, usePlateRules } from './plate-fields.tsx';
export { useVehicleChoice } from './use-vehicle-choice.ts';
export { VehicleChoiceRow } from './vehicle-choice-row.tsx';
export { VehicleRows } from './vehicle-rows.tsx';
export { VehicleScreen } from './vehicle-screen.tsx';
export { VehiclesScreen } from './vehicles-screen.tsx';
