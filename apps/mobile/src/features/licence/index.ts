export { renewalView } from './product-view.tsx';
