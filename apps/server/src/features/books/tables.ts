import type { TransactionKind } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    closed_days: { day: string };
    day_totals: {
      day: string;
      kind: TransactionKind;
      zone_id: string | null;
      is_taxed: boolean;
      gross_fils: number;
      refunds_fils: number;
      vat_fils: number;
    };
  }
}
