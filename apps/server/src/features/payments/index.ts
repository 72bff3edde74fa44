export { paymentsFeature } from './feature.ts';
export type { Product, Products, Sale } from './product.ts';
export { isRefunded, readPurchase, selectOpenPurchases, toPurchase } from './read-purchases.ts';
export { refundCommand } from './refund-command.ts';
export { refundUndeliverable } from './refund-undeliverable.ts';
export { refundWithdrawn } from './refund-withdrawn.ts';
