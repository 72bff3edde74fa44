export { CorrectionScreen as default } from '../../../../features/parking/correction-screen.tsx';
