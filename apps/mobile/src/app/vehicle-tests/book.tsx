export { BookScreen as default } from '../../features/vehicle-tests/book-screen.tsx';
