export { DisputeScreen as default } from '../../../features/fines/dispute-screen.tsx';
