export { BookScreen } from './book-screen.tsx';
export { BookingsScreen } from './bookings-screen.tsx';
export { BookingCard, RegistrationAlert } from './cards.tsx';
export { PassScreen } from './pass-screen.tsx';
export { testView } from './product-view.tsx';
