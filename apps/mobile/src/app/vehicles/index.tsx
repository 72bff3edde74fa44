export { VehiclesScreen as default } from '../../features/vehicles/index.ts';
