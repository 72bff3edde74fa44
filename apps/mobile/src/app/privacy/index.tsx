export { PrivacyScreen as default } from '../../features/privacy/index.ts';
