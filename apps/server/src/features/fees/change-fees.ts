import {
  describeChange,
  FEE_KEYS,
  FEE_SETTINGS,
  formatFee,
  localise,
  type Fees,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import { audit } from '../audit/index.ts';
import { readFees } from './read-fees.ts';

export function changeFees(
  { db, clock }: Context,
  staffId: string,
  changes: Partial<Fees>,
): Promise<Fees> {
  return db.transaction().execute(async (tx) => {
    const before = await readFees(tx);
    const after = { ...before, ...changes };
    for (const key of FEE_KEYS.filter((one) => after[one] !== before[one])) {
      const value = after[key];
      await tx
        .insertInto('fees')
        .values({ key, value })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
        .execute();
      const details = localise((locale) =>
        describeChange[locale](
          FEE_SETTINGS[key].name[locale],
          formatFee(key, before[key], locale),
          formatFee(key, value, locale),
        ),
      );
      await audit(tx, { staffId, now: clock.now(), action: 'feeChanged', subject: '', details });
    }
    return after;
  });
}
