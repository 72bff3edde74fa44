export { RenewalScreen as default } from '../../../features/licence/renewal-screen.tsx';
