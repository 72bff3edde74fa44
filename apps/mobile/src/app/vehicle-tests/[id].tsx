export { PassScreen as default } from '../../features/vehicle-tests/index.ts';
