import type { Item, Order } from '@city/contract';
import type { FailureReason, RefundReason, TransactionKind, TransactionStatus } from '@city/domain';
import type { Generated } from 'kysely';
import type { Supplier } from './settlement/issue-receipt.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    transactions: {
      id: Generated<string>;
      user_id: string;
      idempotency_key: string;
      kind: TransactionKind;
      order: Order | null;
      item: Item | null;
      amount_fils: number;
      currency: Generated<string>;
      status: Generated<TransactionStatus>;
      failure_reason: FailureReason | null;
      refund_reason: RefundReason | null;
      is_refund_acknowledged: Generated<boolean>;
      is_failure_unseen: Generated<boolean>;
      return_url: string;
      saved_card_id: string | null;
      saves_card: Generated<boolean>;
      gateway_ref: string | null;
      pay_url: string | null;
      delivered_id: string | null;
      receipt_ref: string | null;
      supplier: Supplier | null;
      vat_percent: number | null;
      created_at: Date;
      held_until: Date;
      is_released: Generated<boolean>;
      paid_at: Date | null;
      refunded_at: Date | null;
      next_check_at: Date | null;
    };
    closed_purchase_keys: { user_id: string; idempotency_key: string; closed_at: Date };
    reconciled_days: { day: string };
    payment_differences: {
      transaction_id: string;
      recorded_fils: number;
      taken_fils: number;
      found_at: Date;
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
