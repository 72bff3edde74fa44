export { cartSlice } from './cart.ts';
export { PayButton } from './pay-button.tsx';
export { PaymentMethod } from './payment-method.tsx';
export { ProductViewsContext, type ProductView, type ProductViews } from './product-views.ts';
export { PurchaseAlert } from './purchase-alert.tsx';
export { PurchaseScreen } from './purchase-screen.tsx';
export { useCheckout } from './use-checkout.ts';
export { useRefetchWhileUndecided } from './use-refetch-while-undecided.ts';
