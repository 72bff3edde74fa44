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
  /** Holds the amount on the card, to be captured later. */
  isAuthorisation: boolean;
  returnUrl: string;
  payer: { firstName: string; lastName: string; email: string | null; locale: Locale };
  card?: CardOnFile;
}

export interface PaymentStatus {
  reference: string;
  /** `challenged` is pending, until the payer has passed 3-D Secure. A return leaves it `paid`. */
  state: 'pending' | 'challenged' | 'authorised' | 'paid' | 'declined' | 'cancelled';
  /** Of an authorisation that is `paid`, what was captured. */
  amountFils: number;
  currency: string;
  returnedFils: number;
  /** The last four of the card that was tried. */
  cardDigits?: string;
  /** The card that paid, where the acquirer offers it for saving. */
  card?: CardOnFile;
}

export interface OpenedOrder {
  reference: string;
  payUrl: string;
  /** Present when the request's card can be charged without the page, unless its bank objects. */
  chargeCard?: () => Promise<PaymentStatus>;
}

/** An order as it stands, with the ways in which its money can go back. */
export interface RefundableOrder {
  status: PaymentStatus;
  hasRefundUnderWay: boolean;
  failedRefundsFils: number[];
  /** Returns all of it. Present until the payment settles, at midnight. */
  reverse?: () => Promise<void>;
  /** False if the acquirer turned the request away. After an outage, nobody knows. */
  refund: (amountFils: number) => Promise<boolean>;
}

/** An authorisation as it stands, with the ways in which it can end. */
interface CapturableOrder {
  status: PaymentStatus;
  hasCaptureUnderWay: boolean;
  /** Only a request, and a repeated one is another capture: `getStatus` has the last word. */
  capture: (amountFils: number) => Promise<void>;
  /** Does nothing once any of it has been captured. */
  release: () => Promise<void>;
}

export interface PaymentGateway {
  /** Opens an order that allows one attempt. By itself that moves no money. */
  createPayment(request: PaymentRequest): Promise<OpenedOrder>;
  getStatus(reference: string): Promise<PaymentStatus>;
  /** Whether a webhook of that name says only that an order was paid. */
  announcesPayment(eventName: string | undefined): boolean;
  /** Only a request, and too late once a card was entered: `getStatus` has the last word. */
  cancel(reference: string): Promise<void>;
  readForRefund(reference: string): Promise<RefundableOrder>;
  readForCapture(reference: string): Promise<CapturableOrder>;
}
