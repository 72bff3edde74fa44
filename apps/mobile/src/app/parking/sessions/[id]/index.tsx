export { SessionScreen as default } from '../../../../features/parking/index.ts';
