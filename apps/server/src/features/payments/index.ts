export { paymentsFeature } from './feature.ts';
export type { Product, Products, Sale } from './product.ts';
export { selectOpenPurchases, toPurchase } from './read-purchases.ts';
export { refundCommand } from './refund-command.ts';
