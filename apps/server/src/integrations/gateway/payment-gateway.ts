import type { Locale } from '@city/domain';

interface PaymentRequest {
  transactionId: string;
  amountFils: number;
  returnUrl: string;
  payer: { firstName: string; lastName: string; email: string | null; locale: Locale };
}

export interface PaymentStatus {
  state: 'pending' | 'paid' | 'declined' | 'cancelled' | 'returned';
  amountFils: number;
  currency: string;
}

export interface PaymentGateway {
  /** Opens an order that allows one attempt. No money can move until its page is revealed. */
  createPayment(request: PaymentRequest): Promise<{ reference: string; payUrl: string }>;
  getStatus(reference: string): Promise<PaymentStatus>;
  /** Only a request, and too late once a card was entered: `getStatus` has the last word. */
  cancel(reference: string): Promise<void>;
  /** Asks for all that was taken to be returned. It does nothing when nothing is left to return. */
  refund(reference: string): Promise<void>;
}
