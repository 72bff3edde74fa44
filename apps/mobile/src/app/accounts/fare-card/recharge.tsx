export { FareCardRechargeScreen as default } from '../../../features/accounts/recharge-screen.tsx';
