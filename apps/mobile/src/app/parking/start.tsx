export { StartParkingScreen as default } from '../../features/parking/index.ts';
