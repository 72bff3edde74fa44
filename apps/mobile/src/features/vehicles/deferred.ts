export { AddVehicleScreen } from './add-vehicle-screen.tsx';
export { PlateFields, usePlateRules } from './plate-fields.tsx';
export { VehicleChoiceRow } from './vehicle-choice-row.tsx';
export { VehicleScreen } from './vehicle-screen.tsx';
export { VehiclesScreen } from './vehicles-screen.tsx';
