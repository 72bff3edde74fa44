import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    reward_entries: {
      id: Generated<number>;
      user_id: string;
      line_id: string | null;
      redemption_id: string | null;
      points: number;
      total: number;
      at: Date;
    };
    redemptions: {
      id: Generated<string>;
      user_id: string;
      idempotency_key: string;
      points: number;
      credit_fils: number;
      credited_at: Date | null;
    };
  }
}
