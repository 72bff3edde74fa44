export { ApplyScreen as default } from '../../features/permits/apply-screen.tsx';
