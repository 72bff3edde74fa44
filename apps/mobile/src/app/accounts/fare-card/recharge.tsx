export { FareCardRechargeScreen as default } from '../../../features/accounts/index.ts';
