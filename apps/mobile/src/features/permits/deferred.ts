export { ApplyScreen } from './apply-screen.tsx';
export { PermitScreen } from './permit-screen.tsx';
export { PermitsScreen } from './permits-screen.tsx';
