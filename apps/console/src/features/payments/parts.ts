import type { ComponentType } from 'react';

export interface PaymentParts {
  /** What a service has for the staff to settle, shown on the Payments page. */
  paymentPanels: { Panel: ComponentType; useCount: () => number }[];
}
