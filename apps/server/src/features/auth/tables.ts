import type { SignIn } from '@city/contract';
import type { Locale } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    sign_in_attempts: {
      state: string;
      code_challenge: string;
      code_hash: string | null;
      is_spent: Generated<boolean>;
      return_url: string;
      locale: Locale;
      expires_at: Date;
    };
    sign_ins: {
      id: Generated<string>;
      user_id: string;
      device: SignIn['device'];
      created_at: Date;
      expires_at: Date;
      ended_at: Date | null;
    };
    refresh_tokens: { token_hash: string; sign_in_id: string; used_at: Date | null };
  }
}
