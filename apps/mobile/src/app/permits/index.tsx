export { PermitsScreen as default } from '../../features/permits/index.ts';
