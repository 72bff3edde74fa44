export { LinkFareCardScreen as default } from '../../../features/accounts/index.ts';
