import { linkTo } from '@city/domain';
import { defineFeature, running } from '../../define-feature.ts';
import { useFollowPayments } from './follow-payments.ts';
import { paymentCards } from './open-payments.tsx';
import { refusals } from './refusals.ts';
import { useCheckPayment } from './use-attempt.ts';

export { AttemptCard } from './attempt-messages.tsx';
export { cartSlice, useAttempt } from './cart-slice.ts';
export { GuardedButton } from './guarded-button.tsx';
export { OpenPayments } from './open-payments.tsx';
export { knownPurchases, type ProductView } from './parts.ts';
export { PayButton } from './pay-button.tsx';
export { PaymentMethod } from './payment-method.tsx';
export { PurchaseAlert } from './purchase-alert.tsx';
export { RefusedNotice } from './refused-notice.tsx';
export { SavedCardsRow } from './saved-cards-row.tsx';
export { useShownAttempt } from './use-attempt.ts';
export { useCardChoice } from './use-card-choice.ts';
export { cardName, useCardRow } from './use-card-row.tsx';
export { useCheckout } from './use-checkout.ts';

export const payments = defineFeature({
  refusals,
  homeCards: [paymentCards],
  deletionObstacles: {
    payment: {
      link: linkTo('/history'),
      en: { title: 'A payment or refund', detail: 'We are waiting for the bank’s answer.' },
      ar: { title: 'دفعة أو مبلغ مسترد', detail: 'ننتظر رد البنك.' },
    },
  },
  background: running(useCheckPayment, useFollowPayments),
});
