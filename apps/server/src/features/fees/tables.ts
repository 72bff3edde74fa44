import type { FeeKey } from '@city/domain';

declare module '../../platform/database/connection.ts' {
  interface Tables {
    fees: { key: FeeKey; value: number };
  }
}
