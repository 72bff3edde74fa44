export { ExtendScreen as default } from '../../../../features/parking/buying/extend-screen.tsx';
