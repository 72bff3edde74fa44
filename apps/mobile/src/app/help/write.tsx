export { WriteScreen as default } from '../../features/help/write-screen.tsx';
