export { testView } from './product-view.tsx';
