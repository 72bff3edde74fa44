export { AccountsScreen } from './accounts-screen.tsx';
export { LinkFareCardScreen } from './link-fare-card-screen.tsx';
export { LinkTollScreen } from './link-toll-screen.tsx';
export { LoadScreen } from './load-screen.tsx';
export { FareCardRechargeScreen, TollRechargeScreen } from './recharge-screen.tsx';
