export { RegistrationScreen as default } from '../../features/registration/registration-screen.tsx';
