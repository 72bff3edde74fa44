export { StartParkingScreen as default } from '../../features/parking/start-parking-screen.tsx';
