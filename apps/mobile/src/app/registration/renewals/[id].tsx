export { RenewalScreen as default } from '../../../features/registration/renewal-screen.tsx';
