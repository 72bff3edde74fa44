export { StartParkingScreen as default } from '../../features/parking/buying/start-parking-screen.tsx';
