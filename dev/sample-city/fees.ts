import { keysOf, type Fees } from '@city/domain';
import type { Database } from '../../apps/server/src/platform/database/connection.ts';

/** Made up, since no official figure exists for any of them. */
export const SAMPLE_FEES = {
  residentPermitFeeFils: 30_000,
  commercialPermitFeeFils: 240_000,
  pointValueFils: 5,
} satisfies Partial<Fees>;

export const addSampleFees = (db: Database) =>
  db
    .insertInto('fees')
    .values(keysOf(SAMPLE_FEES).map((key) => ({ key, value: SAMPLE_FEES[key] })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
