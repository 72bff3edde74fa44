export { CorrectionScreen as default } from '../../../../features/parking/correction/correction-screen.tsx';
