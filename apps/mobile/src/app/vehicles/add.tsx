export { AddVehicleScreen as default } from '../../features/vehicles/index.ts';
