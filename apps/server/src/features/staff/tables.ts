import type { StaffRole } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    staff: {
      id: Generated<string>;
      email: string;
      subject: string | null;
      name: string;
      roles: StaffRole[];
      last_signed_in_at: Date | null;
      has_left: Generated<boolean>;
    };
    staff_sign_ins: { token_hash: string; staff_id: string; expires_at: Date };
  }
}
