export { BookingsScreen as default } from '../../features/vehicle-tests/index.ts';
