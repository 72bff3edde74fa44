import type { FineDetails, FineEvidence, NearbySession, RegisteredFine } from '@city/contract';
import type { Localised } from '@city/domain';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    fines: {
      id: Generated<string>;
      number: string;
      revision: number;
      status: RegisteredFine['status'];
      details: FineDetails;
      user_id: string | null;
      listed_at: Date | null;
      is_examined: Generated<boolean>;
      evidence: JSONColumnType<FineEvidence[]>;
      cancel_reason: Localised | null;
      cancelled_at: Date | null;
      was_paid_elsewhere: Generated<boolean>;
      announced: 'standing' | 'cancelled' | null;
      due_at: Date | null;
    };
    fine_changes: { read_revision: number };
    fine_payments: {
      id: string;
      user_id: string;
      fine_id: string | null;
      fine_number: string;
      status: 'held' | 'sending' | 'paid' | 'returned';
      held_until: Date;
    };
    disputes: {
      id: string;
      fine_id: string;
      explanation: string;
      sessions: JSONColumnType<NearbySession[]>;
    };
  }
}
