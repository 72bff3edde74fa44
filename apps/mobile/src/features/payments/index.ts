export { cartSlice, useAttempt } from './cart-slice.ts';
export { useFollowPayments } from './follow-payments.ts';
export { OpenPayments, paymentCards } from './open-payments.tsx';
export { knownPurchases, type PaymentParts, type ProductView } from './product-views.ts';
export { PurchaseAlert } from './purchase-alert.tsx';
export { useCheckPayment } from './use-attempt.ts';
export { useCardChoice } from './use-card-choice.ts';
export { useCardRow } from './use-card-row.tsx';
