export { PermitVehiclesScreen as default } from '../../../features/permits/permit-vehicles-screen.tsx';
