export { TollRechargeScreen as default } from '../../../features/accounts/index.ts';
