import { FEE_KEYS, FEE_SETTINGS, type FeeKey, type Fees } from '@city/domain';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';

const INITIAL_FEES = Object.fromEntries(
  FEE_KEYS.map((key) => [key, FEE_SETTINGS[key].initial]),
) as Fees;

/** For use inside another statement. */
export const valueOfFee = (key: Expression<FeeKey>) =>
  sql<number>`coalesce((select value from fees where key = ${key}),
    (${sql.lit(JSON.stringify(INITIAL_FEES))}::jsonb -> ${key})::integer)`;

export async function readFees(db: Database): Promise<Fees> {
  const changed = await db.selectFrom('fees').select(['key', 'value']).execute();
  return { ...INITIAL_FEES, ...Object.fromEntries(changed.map(({ key, value }) => [key, value])) };
}
