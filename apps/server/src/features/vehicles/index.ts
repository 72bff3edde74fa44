export type { VehicleUsageCheck } from './context.ts';
export { vehiclesFeature } from './feature.ts';
export { plateOfVehicle, readVehicle, selectVehicles } from './read-vehicles.ts';
export { saveRegistrations } from './save-registrations.ts';
