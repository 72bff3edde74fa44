export { RequestsScreen as default } from '../../../features/help/requests-screen.tsx';
