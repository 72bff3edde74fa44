import type { AuditAction, Localised } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    audit_log: {
      id: Generated<number>;
      at: Date;
      staff_id: string | null;
      action: AuditAction;
      subject: string;
      subject_key: string;
      file_id: string | null;
      details: Localised | null;
    };
  }
}
