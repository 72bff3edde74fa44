import type { Load } from '@city/contract';
import { addMs, formats, MINUTE_MS, SECOND_MS } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { inUserTransaction } from '../../platform/database/user-transaction.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { amongFirst, nextCheckByAge, workThrough } from '../../platform/jobs/sweeps.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/index.ts';
import { isRefunded } from '../payments/index.ts';
import { saveBalance } from './balances.ts';
import { changeLoad, doubtLoad, refundRefusedLoad } from './change-load.ts';
import type { AccountsContext } from './context.ts';
import { readLoad } from './read-accounts.ts';

export const CHECK_MS = 5 * SECOND_MS;
const LONGEST_CHECK_MS = 10 * MINUTE_MS;

type Arrival = Pick<Load, 'id' | 'kind' | 'amountFils'>;

const confirmation = ({ kind, amountFils }: Arrival) => ({
  en: {
    title: kind === 'toll' ? 'Salik recharge confirmed' : 'nol top-up confirmed',
    body: `${formats.en.money(amountFils)} was added to your balance.`,
  },
  ar: {
    title: kind === 'toll' ? 'تمت تعبئة حساب سالك' : 'تمت تعبئة بطاقة نول',
    body: `أُضيف مبلغ ${formats.ar.money(amountFils)} إلى رصيدك.`,
  },
});

/** Tells the buyer too. False, changing nothing, unless the load is still in doubt. */
export async function confirmLoad(tx: Database, userId: string, load: Arrival, now: Date) {
  const loaded = { status: 'loaded', next_check_at: null } as const;
  const isConfirmed = await changeLoad(tx, load.id, { status: 'inDoubt' }, loaded);
  if (isConfirmed) await notify(tx, { userId, now, link: '/accounts', text: confirmation(load) });
  return isConfirmed;
}

export const topUpJob = defineJob<OwnedKey>('top-up');

/** False, changing nothing, unless the load is still pending. */
export async function queueTopUp(tx: Database, key: OwnedKey, now: Date): Promise<boolean> {
  const byNumber = { method: 'number' as const, next_check_at: addMs(now, CHECK_MS) };
  const isQueued = await changeLoad(tx, key.id, { status: 'pending' }, byNumber);
  if (isQueued) await topUpJob.enqueue(tx, key.id, key);
  return isQueued;
}

/** The way out for someone who can no longer tap. A write in doubt may be on the card already. */
export function sendByNumber({ db, clock }: AccountsContext, key: OwnedKey): Promise<Load> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const { method, status } = await readLoad(tx, key);
    if (method === 'tap' && status === 'inDoubt') throw new Refusal('loadInDoubt');
    await queueTopUp(tx, key, clock.now());
    return readLoad(tx, key);
  });
}

/** Sends the top-up, or asks after it: to the operator these are one call. */
export async function sendTopUp(context: AccountsContext, key: OwnedKey): Promise<void> {
  const { db, clock, log, operators } = context;
  await doubtLoad(db, key.id, 'number', clock.now());
  const load = await readLoad(db, key);
  if (load.status !== 'inDoubt') return;

  const operator = operators[load.kind];
  const isUnpaid = await isRefunded(context, key.userId, key.id);
  const answer = await unlessOutage(
    log,
    isUnpaid ? operator.voidTopUp(key.id) : operator.topUp(load),
  );
  if (answer?.state === 'refused') await refundRefusedLoad(context, key, { status: 'inDoubt' });
  if (answer?.state !== 'confirmed') return;

  await inUserTransaction(db, key.userId, async (tx) => {
    const now = clock.now();
    if (await confirmLoad(tx, key.userId, load, now))
      await saveBalance(tx, load, answer.balanceFils, now);
  });
}

export function checkTopUps(context: AccountsContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db
    .selectFrom('loads')
    .select('id')
    .where('next_check_at', '<=', now)
    .orderBy('next_check_at');
  const claim = db
    .updateTable('loads')
    .set({ next_check_at: nextCheckByAge('paid_at', now, CHECK_MS, LONGEST_CHECK_MS) })
    .where('id', '=', amongFirst(due))
    .returning(['id', 'user_id as userId']);
  return workThrough(claim, (key) => sendTopUp(context, key));
}
