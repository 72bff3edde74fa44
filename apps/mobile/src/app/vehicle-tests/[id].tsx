export { PassScreen as default } from '../../features/vehicle-tests/pass-screen.tsx';
