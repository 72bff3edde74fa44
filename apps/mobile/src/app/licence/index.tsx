export { LicenceScreen as default } from '../../features/licence/licence-screen.tsx';
