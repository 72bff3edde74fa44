import type { CaseKind, Localised } from '@city/domain';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    cases: {
      id: string;
      position: Generated<number>;
      kind: CaseKind;
      category: string;
      user_id: string;
      reference: string;
      status: string;
      version: Generated<number>;
      assignee_id: string | null;
      search_text: string;
      opened_at: Date;
      closed_at: Date | null;
    };
    case_steps: {
      id: Generated<number>;
      case_id: string;
      status: string;
      at: Date;
      staff_id: string | null;
      note: Localised | null;
    };
  }
}
