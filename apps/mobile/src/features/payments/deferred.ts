export { PayButton } from './pay-button.tsx';
export { PaymentMethod } from './payment-method.tsx';
export { PurchaseScreen } from './purchase-screen.tsx';
export { SavedCardsRow } from './saved-cards-row.tsx';
export { SavedCardsScreen } from './saved-cards-screen.tsx';
export { useCheckout } from './use-checkout.ts';
