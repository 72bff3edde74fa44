export { ApplyScreen as default } from '../../features/permits/apply/apply-screen.tsx';
