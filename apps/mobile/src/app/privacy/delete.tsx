export { DeleteAccountScreen as default } from '../../features/privacy/index.ts';
