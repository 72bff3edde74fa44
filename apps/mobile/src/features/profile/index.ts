export { ProfileGate } from './profile-gate.tsx';
export { useProfile } from './use-profile.ts';
