export { LoadScreen as default } from '../../../features/accounts/load-screen.tsx';
