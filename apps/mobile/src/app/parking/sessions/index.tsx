export { SessionsScreen as default } from '../../../features/parking/sessions-screen.tsx';
