export { LicenceScreen as default } from '../../features/licence/index.ts';
