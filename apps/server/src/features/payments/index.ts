export { paymentsFeature } from './feature.ts';
export type { Product, Products, Sale } from './product.ts';
export {
  isRefunded,
  readPurchase,
  selectFailedPurchases,
  selectLatestStatus,
  selectOpenPurchases,
  selectPurchases,
  toPurchase,
} from './read-purchases.ts';
export { refundCommand } from './refund-command.ts';
export { refundUndeliverable, refundWithdrawn } from './refund-for-feature.ts';
