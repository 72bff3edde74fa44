import type { Locale } from '@city/domain';

/** A card that the acquirer keeps. Only this merchant can charge its token. */
export interface CardOnFile {
  cardToken: string;
  maskedPan: string;
  /** `YYYY-MM` */
  expiry: string;
  scheme: string;
  cardholderName?: string;
}

interface PaymentRequest {
  transactionId: string;
  amountFils: number;
  returnUrl: string;
  payer: { firstName: string; lastName: string; email: string | null; locale: Locale };
  card?: CardOnFile;
}

export interface PaymentStatus {
  state: 'pending' | 'paid' | 'declined' | 'cancelled' | 'returned';
  amountFils: number;
  currency: string;
  /** The card that paid, where the acquirer offers it for saving. */
  card?: CardOnFile;
}

export interface OpenedOrder {
  reference: string;
  payUrl: string;
  /** Present when the request's card can be charged without the page, unless its bank objects. */
  chargeCard?: () => Promise<PaymentStatus | 'needsPayer'>;
}

export interface PaymentGateway {
  /** Opens an order that allows one attempt. By itself that moves no money. */
  createPayment(request: PaymentRequest): Promise<OpenedOrder>;
  getStatus(reference: string): Promise<PaymentStatus>;
  /** Whether a webhook of that name says only that an order was paid. */
  announcesPayment(eventName: string | undefined): boolean;
  /** Only a request, and too late once a card was entered: `getStatus` has the last word. */
  cancel(reference: string): Promise<void>;
  /** Asks for all that was taken to be returned. It does nothing when nothing is left to return. */
  refund(reference: string): Promise<void>;
}
