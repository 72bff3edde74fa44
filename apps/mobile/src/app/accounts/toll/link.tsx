export { LinkTollScreen as default } from '../../../features/accounts/index.ts';
