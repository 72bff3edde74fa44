export { ApplyScreen } from './apply-screen.tsx';
export { NoPermits } from './no-permits.tsx';
export { PermitCard } from './permit-card.tsx';
export { PermitScreen } from './permit-screen.tsx';
export { PermitsScreen } from './permits-screen.tsx';
export { permitView } from './product-view.tsx';
