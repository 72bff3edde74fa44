export { CorrectionScreen as default } from '../../../../features/parking/index.ts';
