export { LocationsScreen as default } from '../features/locations/index.ts';
