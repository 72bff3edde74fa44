export { describeItem, plateName, summariseItem } from './describe-item.ts';
export { historyFeature } from './feature.ts';
export { readPayment, selectPayments, type Payment } from './read-payments.ts';
