export { ZonesScreen as default } from '../../features/zones/index.ts';
