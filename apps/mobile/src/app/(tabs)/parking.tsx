export { ZonesScreen as default } from '../../features/zones/zones-screen.tsx';
