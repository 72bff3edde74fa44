import { FEE_KEYS, FEE_SETTINGS, type FeeKey, type Fees } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';

const selectChanged = compileOnce((db) => db.selectFrom('fees').selectAll());

/** For use inside another statement. */
export const valueOfFee = (key: FeeKey) =>
  sql<number>`coalesce((select value from fees where key = ${key}), ${FEE_SETTINGS[key].initial})`;

export async function readFees(db: Database): Promise<Fees> {
  const changed = new Map((await selectChanged(db, {})).map(({ key, value }) => [key, value]));
  return Object.fromEntries(
    FEE_KEYS.map((key) => [key, changed.get(key) ?? FEE_SETTINGS[key].initial]),
  ) as Fees;
}
