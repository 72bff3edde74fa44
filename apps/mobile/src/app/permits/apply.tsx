export { ApplyScreen as default } from '../../features/permits/index.ts';
