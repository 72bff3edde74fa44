import type { AccountKind, BalanceLevel, LoadMethod, LoadStatus } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    linked_accounts: {
      id: Generated<string>;
      user_id: string;
      kind: AccountKind;
      number: string;
      balance_fils: number;
      balance_read_at: Date;
      is_stale: Generated<boolean>;
      cap_fils: number | null;
      linked_at: Date;
      next_check_at: Date;
      known_level: BalanceLevel;
    };
    loads: {
      id: string;
      user_id: string;
      kind: AccountKind;
      number: string;
      method: LoadMethod;
      amount_fils: number;
      status: LoadStatus | 'held';
      held_until: Date;
      paid_at: Date | null;
      doubted_at: Date | null;
      is_reward: Generated<boolean>;
    };
    taps: { user_id: string; id: string; load_id: string | null };
  }
}
