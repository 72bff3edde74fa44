import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    reward_entries: {
      id: Generated<number>;
      user_id: string;
      line_id: string;
      points: number;
      total: number;
      at: Date;
    };
  }
}
