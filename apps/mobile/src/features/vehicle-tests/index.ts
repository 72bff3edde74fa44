export { BookingCard, RegistrationAlert } from './cards.tsx';
export { testView } from './product-view.tsx';
