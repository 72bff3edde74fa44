import type { InputOf, LoadInDoubt } from '@city/contract';
import { addMs, HOUR_MS, LOAD_DOUBT_HOURS, localise } from '@city/domain';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isoText } from '../../platform/database/expressions.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { audit } from '../audit/index.ts';
import { readNote } from '../cases/index.ts';
import { paymentFacts, refundWithdrawn } from '../payments/index.ts';
import { withdrawLoad } from './change-load.ts';
import type { AccountsContext } from './context.ts';
import { confirmLoad, withdrawReward } from './top-ups.ts';

const ROWS_SHOWN = 100;

/** A younger doubt is left to the next tap, or to the operator's answer. */
const selectOldDoubts = (db: Database, now: Date) =>
  db
    .selectFrom('loads')
    .select((eb) => [
      'id',
      'kind',
      'number',
      'method',
      'amount_fils as amountFils',
      isoText(eb.ref('paid_at').$notNull()).as('paidAt'),
      'is_reward as isReward',
      // A reward has no receipt, and the operator knows it by its id.
      eb.fn
        .coalesce(
          eb
            .selectFrom(paymentFacts(db))
            .select('receiptRef')
            .whereRef('payment.id', '=', 'loads.id')
            .$asScalar(),
          sql<string>`loads.id::text`,
        )
        .as('receiptRef'),
    ])
    .where(sql<boolean>`status = 'inDoubt'`)
    .where('doubted_at', '<=', addMs(now, -LOAD_DOUBT_HOURS * HOUR_MS));

export const listLoadsInDoubt = ({ db, clock }: Context): Promise<LoadInDoubt[]> =>
  selectOldDoubts(db, clock.now()).orderBy('paid_at').limit(sql.lit(ROWS_SHOWN)).execute();

/** A write needs another tap, but a top-up may be reaching its operator now. False if it is too late. */
async function stopDelivery(
  { db, clock, operators }: AccountsContext,
  id: string,
): Promise<boolean> {
  const load = await selectOldDoubts(db, clock.now()).where('id', '=', id).executeTakeFirst();
  if (!load) return false;
  return (
    load.method === 'tap' || (await operators[load.kind].voidTopUp(load.id)).state === 'refused'
  );
}

/** On the operator's word, for a card that will never be tapped again or a top-up that is stuck. */
export async function settleLoad(
  context: AccountsContext,
  staffId: string,
  id: string,
  { hasArrived, reason }: InputOf<'POST /v1/staff/loads/:id/settle'>['body'],
): Promise<void> {
  const { db, clock } = context;
  const details = readNote(localise(() => reason));
  const { userId } = found(
    await db
      .selectFrom('loads')
      .select('user_id as userId')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const isStopped = !hasArrived && (await stopDelivery(context, id));
  await inUserTransaction(db, userId, async (tx) => {
    const now = clock.now();
    const load = await selectOldDoubts(tx, now).where('id', '=', id).forUpdate().executeTakeFirst();
    if (!load) throw new Refusal('loadNotInDoubt');

    if (hasArrived) await confirmLoad(tx, userId, load, now);
    else if (!isStopped) throw new Refusal('notRefundable');
    else if (load.isReward) await withdrawReward(tx, userId, load, now);
    else {
      await withdrawLoad(tx, id, { status: 'inDoubt' });
      await refundWithdrawn(tx, id, now);
    }
    const action = hasArrived ? 'rechargeConfirmed' : 'paymentRefunded';
    await audit(tx, { staffId, now, action, subject: load.receiptRef, details });
  });
}
