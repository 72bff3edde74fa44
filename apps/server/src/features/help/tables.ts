import type { RecordAccount } from '@city/contract';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    help_requests: { id: string; about: RecordAccount | null };
    help_messages: {
      request_id: string;
      id: Generated<string>;
      position: Generated<number>;
      staff_id: string | null;
      text: string;
      at: Date;
    };
    desk_refunds: {
      id: Generated<string>;
      user_id: string;
      transaction_id: string;
      line_id: string;
      staff_id: string;
      amount_fils: number;
      reason: string;
      decision_reason: string | null;
      asked_at: Date;
      status: 'made' | 'waiting' | 'approved' | 'declined';
    };
  }
}
