import { defineFeature } from '../../define-feature.ts';
import { capturesSection } from './captures-page.tsx';
import { paymentsSection } from './payments-page.tsx';
import { refundsInDoubt } from './refunds-in-doubt.tsx';
import { refusals } from './refusals.ts';

export { DecisionTable } from './decision-table.tsx';
export { ForAdministrators } from './for-administrators.tsx';
export { PaymentLink } from './payment-link.tsx';
export { ReasonDialog } from './reason-dialog.tsx';

export const payments = defineFeature({
  sections: [paymentsSection, capturesSection],
  paymentPanels: [refundsInDoubt],
  refusals,
});

export { texts as paymentTexts } from './texts.ts';
