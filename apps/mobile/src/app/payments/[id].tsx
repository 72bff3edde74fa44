export { PurchaseScreen as default } from '../../features/payments/purchase-screen.tsx';
