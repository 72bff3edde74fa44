import type { InputOf } from '@city/contract';
import {
  describeChange,
  FEE_KEYS,
  FEE_SETTINGS,
  formatFee,
  formats,
  localise,
  type FeeKey,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { takeLock } from '../../platform/database/locks.ts';
import { applyEdit, type Editor } from '../../platform/edits.ts';
import { audit } from '../audit/index.ts';
import type { FeeParts } from './parts.ts';
import { readFees } from './read-fees.ts';

async function saveFee(tx: Database, key: FeeKey, value: number | null): Promise<void> {
  await tx.deleteFrom('fees').where('key', '=', key).execute();
  if (value !== null) await tx.insertInto('fees').values({ key, value }).execute();
}

/** The record is the fees that the request names, so a colleague's change to another stands. */
export function changeFees(
  { db, clock, feeEffects }: Context & FeeParts,
  request: Editor & InputOf<'PATCH /v1/staff/fees'>,
) {
  const { staffId, body } = request;
  return db.transaction().execute(async (tx) => {
    await takeLock(tx, 'fees');
    const [before, now] = [await readFees(tx), clock.now()];
    const after = { ...before, ...body };
    const named = FEE_KEYS.filter((key) => key in body);
    const changes = named
      .filter((key) => after[key] !== before[key])
      .map((key) => ({
        key,
        details: localise((locale) =>
          describeChange[locale](
            FEE_SETTINGS[key].name[locale],
            formatFee(key, before[key], locale),
            formatFee(key, after[key], locale),
          ),
        ),
      }));

    const review = await applyEdit(request, {
      stored: Object.fromEntries(named.map((key) => [key, before[key]])),
      current: localise((locale) =>
        formats[locale].list(
          named.map(
            (key) => `${FEE_SETTINGS[key].name[locale]}: ${formatFee(key, before[key], locale)}`,
          ),
        ),
      ),
      effects: await Array.fromAsync(changes, async ({ key, details }) => {
        const effects = (await Array.fromAsync(feeEffects, (count) => count(tx, key, now))).flat();
        return localise((locale) =>
          [`${details[locale]}.`, ...effects.map((one) => one[locale])].join(' '),
        );
      }),
      async save() {
        for (const { key, details } of changes) {
          await saveFee(tx, key, after[key]);
          await audit(tx, { staffId, now, action: 'feeChanged', subject: '', details });
        }
      },
    });
    return { ...after, ...review };
  });
}
