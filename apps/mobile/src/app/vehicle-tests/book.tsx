export { BookScreen as default } from '../../features/vehicle-tests/index.ts';
