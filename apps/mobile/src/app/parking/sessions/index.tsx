export { SessionsScreen as default } from '../../../features/parking/index.ts';
