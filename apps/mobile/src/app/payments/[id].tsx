export { PurchaseScreen as default } from '../../features/payments/index.ts';
