import type { Item, Order } from '@city/contract';
import type {
  FailureReason,
  Plate,
  RefundReason,
  TransactionKind,
  TransactionStatus,
} from '@city/domain';
import type { Generated } from 'kysely';
import type { Supplier } from './settlement/invoicing.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    transactions: {
      id: Generated<string>;
      user_id: string;
      idempotency_key: string;
      amount_fils: number;
      currency: Generated<string>;
      status: Generated<TransactionStatus>;
      failure_reason: FailureReason | null;
      /** Set once every line is going back. */
      refund_reason: RefundReason | null;
      is_refund_acknowledged: Generated<boolean>;
      is_failure_unseen: Generated<boolean>;
      return_url: string;
      saved_card_id: string | null;
      saves_card: Generated<boolean>;
      gateway_ref: string | null;
      pay_url: string | null;
      receipt_ref: string | null;
      supplier: Supplier | null;
      created_at: Date;
      held_until: Date;
      is_released: Generated<boolean>;
      paid_at: Date | null;
      refunded_at: Date | null;
      next_check_at: Date | null;
      asked_at: Date | null;
      is_unanswered: Generated<boolean>;
      card_digits: string | null;
      held_fils: number | null;
      capture_fils: number | null;
      capture_ordered_at: Date | null;
      capture_sent_at: Date | null;
      capture_tries: Generated<number>;
      excused_until: Date | null;
    };
    transaction_lines: {
      id: string;
      transaction_id: string;
      position: number;
      user_id: string;
      kind: TransactionKind;
      amount_fils: number;
      dated_at: Date;
      vat_percent: number | null;
      refund_reason: RefundReason | null;
      order: Order | null;
      item: Item | null;
      delivered_id: string | null;
      plate: Plate | null;
      zone_id: string | null;
      covered_from: Date | null;
      covered_until: Date | null;
    };
    refunds: {
      id: Generated<string>;
      position: Generated<number>;
      transaction_id: string;
      line_id: string;
      user_id: string;
      amount_fils: number;
      reason: RefundReason;
      ordered_at: Date;
      sent_at: Date | null;
      earlier_failures: number | null;
      refunded_at: Date | null;
      credit_note_ref: string | null;
      former_fils: number | null;
      vat_fils: number | null;
      supplier: Supplier | null;
    };
    closed_purchase_keys: { user_id: string; idempotency_key: string; closed_at: Date };
    reconciled_days: {
      day: string;
      is_done: boolean;
      reached_id: string | null;
      taken_fils: number | null;
    };
    payment_differences: {
      transaction_id: string;
      recorded_fils: number;
      taken_fils: number;
      found_at: Date;
      is_product_kept: boolean;
    };
    saved_cards: {
      id: Generated<string>;
      user_id: string;
      encrypted_card: Buffer;
      fingerprint: string;
      scheme: string;
      last_digits: string;
      expiry_month: string;
      last_used_at: Date;
    };
  }
}
