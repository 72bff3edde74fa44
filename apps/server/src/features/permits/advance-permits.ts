import type { Permit } from '@city/contract';
import { addDays, dubaiDate, isRenewable, renewalOpensOn, type Validity } from '@city/domain';
import pMap from 'p-map';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { inUserTransaction } from '../../platform/database/locks.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { announce, changeStatus } from './change-status.ts';
import { readPermit } from './read-permits.ts';
import { amendPermit, permitOutbox } from './report-permit.ts';
import { inheritSpares } from './spare-vehicles.ts';

const PERMITS_AT_ONCE = 4;

/** The next day on which the calendar does something to a granted permit. */
export function nextDueDay({ validFrom, validTo }: Validity, now: Date): string | null {
  const days = [validFrom, renewalOpensOn(validTo), validTo, addDays(validTo, 1)];
  return days.find((day) => day > dubaiDate(now)) ?? null;
}

const selectDue = (db: Database, now: Date) =>
  db.selectFrom('permits').where('due_on', '<=', dubaiDate(now));

async function findGrantedRenewal(tx: Database, userId: string, permit: Permit, now: Date) {
  const { renewalId: id, awaitsRenewal } = permit;
  return id && !awaitsRenewal ? readPermit(tx, { id, userId }, now) : undefined;
}

export async function advancePermit(tx: Database, key: OwnedKey, now: Date): Promise<void> {
  const recorded = await selectDue(tx, now)
    .select(['status', 'valid_from as validFrom', 'valid_to as validTo'])
    .$narrowType<Validity>()
    .where('id', '=', key.id)
    .executeTakeFirst();
  if (!recorded) return;

  const permit = await readPermit(tx, key, now);
  const renewal = await findGrantedRenewal(tx, key.userId, permit, now);
  // A renewal for another vehicle leaves this one without cover.
  const isRenewed = renewal?.vehicleId === permit.vehicleId;
  const lastDay = permit.extendedTo ?? recorded.validTo;
  const isOverdue = permit.awaitsRenewal && permit.extendedTo !== null;
  await tx
    .updateTable('permits')
    .set({ due_on: isOverdue ? null : nextDueDay({ ...recorded, validTo: lastDay }, now) })
    .where('id', '=', key.id)
    .execute();
  if (permit.status !== recorded.status) {
    await changeStatus(tx, key.id, { status: permit.status, now });
    if (permit.status === 'active') await announce(tx, key, now, 'active');
    // Its renewal announces itself, and word of an expiry would only alarm.
    else if (isRenewed) await permitOutbox.enqueue(tx, key, now);
    else await announce(tx, key, now, 'expired');
  }
  if (permit.status === 'expired' && renewal && permit.spareVehicleIds.length > 0) {
    await inheritSpares(tx, key.userId, renewal, permit);
    await amendPermit(tx, { ...key, id: renewal.id }, now);
  }
  if (isOverdue) await announce(tx, key, now, 'extended');
  else if (lastDay === dubaiDate(now) && !isRenewed && !permit.awaitsRenewal)
    await announce(tx, key, now, 'lastDay');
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
