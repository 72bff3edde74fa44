export { ExtendScreen as default } from '../../../../features/parking/index.ts';
