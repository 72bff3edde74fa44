import type { Registration } from '@city/contract';
import type { Plate } from '@city/domain';
import type { RenewalRow } from '../renewals/index.ts';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    registration_checklists: Registration & { user_id: string; read_at: Date };
    registration_renewals: RenewalRow & { plate: Plate };
  }
}
