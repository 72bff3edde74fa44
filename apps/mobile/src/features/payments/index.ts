export { cartSlice } from './cart.ts';
export { ProductViewsContext, type ProductView, type ProductViews } from './product-views.ts';
export { PurchaseAlert } from './purchase-alert.tsx';
export { useCardChoice } from './use-card-choice.ts';
export { useCardRow } from './use-card-row.tsx';
export { useRefetchWhileUndecided } from './use-refetch-while-undecided.ts';
