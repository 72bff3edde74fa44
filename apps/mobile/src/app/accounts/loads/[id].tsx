export { LoadScreen as default } from '../../../features/accounts/index.ts';
