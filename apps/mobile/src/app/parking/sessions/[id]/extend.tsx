export { ExtendScreen as default } from '../../../../features/parking/extend-screen.tsx';
