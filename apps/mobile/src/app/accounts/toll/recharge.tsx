export { TollRechargeScreen as default } from '../../../features/accounts/recharge-screen.tsx';
