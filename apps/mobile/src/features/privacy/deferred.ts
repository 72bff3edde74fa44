export { DeleteAccountScreen } from './delete-account-screen.tsx';
export { PrivacyScreen } from './privacy-screen.tsx';
