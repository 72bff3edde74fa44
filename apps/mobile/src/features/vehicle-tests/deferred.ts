export { BookScreen } from './book-screen.tsx';
export { BookingsScreen } from './bookings-screen.tsx';
export { PassScreen } from './pass-screen.tsx';
