export { LinkFareCardScreen as default } from '../../../features/accounts/link-fare-card-screen.tsx';
