import type { Permit } from '@city/contract';
import { addDays, dubaiDate, isRenewable, renewalOpensOn, type Validity } from '@city/domain';
import pMap from 'p-map';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { announce, changeStatus } from './change-status.ts';
import { readPermit } from './read-permits.ts';
import { permitOutbox } from './report-permit.ts';

const PERMITS_AT_ONCE = 4;

/** The next day on which the calendar does something to a granted permit. */
export function nextDueDay({ validFrom, validTo }: Validity, now: Date): string | null {
  const days = [validFrom, renewalOpensOn(validTo), validTo, addDays(validTo, 1)];
  return days.find((day) => day > dubaiDate(now)) ?? null;
}

const selectDue = (db: Database, now: Date) =>
  db.selectFrom('permits').where('due_on', '<=', dubaiDate(now));

async function hasGrantedRenewal(tx: Database, userId: string, { renewalId }: Permit, now: Date) {
  if (!renewalId) return false;
  const { status } = await readPermit(tx, { id: renewalId, userId }, now);
  return status === 'approved' || status === 'active';
}

async function advancePermit(tx: Database, key: OwnedKey, now: Date): Promise<void> {
  const recorded = await selectDue(tx, now)
    .select(['status', 'valid_from as validFrom', 'valid_to as validTo'])
    .$narrowType<Validity>()
    .where('id', '=', key.id)
    .executeTakeFirst();
  if (!recorded) return;

  const permit = await readPermit(tx, key, now);
  const isRenewed = await hasGrantedRenewal(tx, key.userId, permit, now);
  await tx
    .updateTable('permits')
    .set({ due_on: nextDueDay(recorded, now) })
    .where('id', '=', key.id)
    .execute();
  if (permit.status !== recorded.status) {
    await changeStatus(tx, key.id, { status: permit.status, now });
    if (permit.status === 'active') await announce(tx, key, now, 'active');
    // Its renewal announces itself, and word of an expiry would only alarm.
    else if (isRenewed) await permitOutbox.enqueue(tx, key, now);
    else await announce(tx, key, now, 'expired');
  }
  if (permit.validTo === dubaiDate(now) && !isRenewed) await announce(tx, key, now, 'lastDay');
  else if (isRenewable(permit, now)) await announce(tx, key, now, 'renewalOpen');
}

/** No reader waits for this. It writes the timeline, and tells the holder and the back office. */
export async function advanceDuePermits({ db, clock }: Context): Promise<void> {
  const due = await selectDue(db, clock.now()).select(['id', 'user_id as userId']).execute();
  await pMap(
    due,
    (key) => inUserTransaction(db, key.userId, (tx) => advancePermit(tx, key, clock.now())),
    {
      concurrency: PERMITS_AT_ONCE,
      stopOnError: false,
    },
  );
}
