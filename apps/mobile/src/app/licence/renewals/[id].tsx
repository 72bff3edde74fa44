export { RenewalScreen as default } from '../../../features/licence/index.ts';
