export { RequestScreen as default } from '../../../features/help/request-screen.tsx';
