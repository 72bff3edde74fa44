import type { Load } from '@city/contract';
import { linkTo, type AccountKind } from '@city/domain';
import type { OperatorAccount } from '../../integrations/operators/index.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import { notify } from '../notifications/index.ts';
import { deliverPurchase } from '../payments/index.ts';
import { recordCredit, returnPoints } from '../rewards/index.ts';
import { saveBalance } from './balances.ts';
import { changeLoad, doubtLoad, withdrawLoad } from './change-load.ts';
import type { AccountsContext } from './context.ts';
import { arrivalNews, pointsBackNews, type Arrival } from './news.ts';
import { readLoad } from './read-accounts.ts';

const OUTBOXES = {
  fareCard: defineOutbox('fare-card-top-ups', 'fareCardIssuer'),
  toll: defineOutbox('toll-top-ups', 'tollOperator'),
};

/** Tells the buyer too. False, changing nothing, unless the load is still in doubt. */
export async function confirmLoad(tx: Database, userId: string, load: Arrival, now: Date) {
  if (!(await changeLoad(tx, load.id, { status: 'inDoubt' }, { status: 'loaded' }))) return false;
  if (load.isReward) await recordCredit(tx, load.id, now);
  await notify(tx, { userId, now, link: linkTo('/accounts'), text: arrivalNews(load) });
  return true;
}

/** Gives its points back. Changes nothing unless the load is still in doubt. */
export async function withdrawReward(tx: Database, userId: string, load: Arrival, now: Date) {
  if (!(await withdrawLoad(tx, load.id, { status: 'inDoubt' }))) return;
  await returnPoints(tx, load.id, now);
  await notify(tx, { userId, now, link: linkTo('/rewards'), text: pointsBackNews(load) });
}

/** Changes nothing unless the load is still pending. */
export async function queueTopUp(
  tx: Database,
  kind: AccountKind,
  key: OwnedKey,
  now: Date,
): Promise<void> {
  if (await changeLoad(tx, key.id, { status: 'pending' }, { method: 'number' }))
    await OUTBOXES[kind].enqueue(tx, key, now);
}

/** The way out for someone who can no longer tap. A write in doubt may be on the card already. */
export function sendByNumber({ db, clock }: AccountsContext, key: OwnedKey): Promise<Load> {
  return inUserTransaction(db, key.userId, async (tx) => {
    const { kind, method, status } = await readLoad(tx, key);
    if (method === 'tap' && status === 'inDoubt') throw new Refusal('loadInDoubt');
    await queueTopUp(tx, kind, key, clock.now());
    return readLoad(tx, key);
  });
}

async function sendTopUp(context: AccountsContext, key: OwnedKey): Promise<boolean> {
  const { db, clock, operators } = context;
  await doubtLoad(db, key.id, 'number', clock.now());
  const load = await readLoad(db, key);
  if (load.status !== 'inDoubt') return true;

  const send = () => operators[load.kind].topUp(load);
  const confirm = async (tx: Database, reading: OperatorAccount, now: Date) => {
    if (await confirmLoad(tx, key.userId, load, now)) await saveBalance(tx, load, reading, now);
  };
  if (!load.isReward) {
    return deliverPurchase(context, key, {
      send,
      confirm,
      void: () => operators[load.kind].voidTopUp(load.id),
      takeBack: (tx) => withdrawLoad(tx, load.id, { status: 'inDoubt' }),
    });
  }

  const answer = await send();
  if (answer.state === 'waiting') return false;
  await inUserTransaction(db, key.userId, (tx) =>
    answer.state === 'confirmed'
      ? confirm(tx, answer, clock.now())
      : withdrawReward(tx, key.userId, load, clock.now()),
  );
  return true;
}

export const topUps = Object.values(OUTBOXES).map((outbox) => outbox.deliverBy(sendTopUp));
