export { PermitsScreen as default } from '../../features/permits/permits-screen.tsx';
