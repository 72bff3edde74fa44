export { LocationsScreen as default } from '../features/locations/locations-screen.tsx';
