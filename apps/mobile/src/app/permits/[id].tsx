export { PermitScreen as default } from '../../features/permits/permit-screen.tsx';
