export { PermitScreen as default } from '../../features/permits/index.ts';
