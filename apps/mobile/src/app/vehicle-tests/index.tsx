export { BookingsScreen as default } from '../../features/vehicle-tests/bookings-screen.tsx';
