export { ServicesScreen as default } from '../../features/services/index.ts';
