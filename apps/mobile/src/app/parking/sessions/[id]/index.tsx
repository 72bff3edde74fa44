export { SessionScreen as default } from '../../../../features/parking/session-screen.tsx';
