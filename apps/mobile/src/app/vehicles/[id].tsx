export { VehicleScreen as default } from '../../features/vehicles/index.ts';
