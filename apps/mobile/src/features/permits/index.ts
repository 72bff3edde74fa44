export { NoPermits } from './no-permits.tsx';
export { PermitCard } from './permit-card.tsx';
export { permitView } from './product-view.tsx';
