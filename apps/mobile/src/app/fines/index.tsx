export { FinesScreen as default } from '../../features/fines/fines-screen.tsx';
