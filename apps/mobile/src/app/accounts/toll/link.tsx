export { LinkTollScreen as default } from '../../../features/accounts/link-toll-screen.tsx';
