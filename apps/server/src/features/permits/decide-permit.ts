import {
  formats,
  isConcession,
  isGrantable,
  localise,
  permitStatus,
  type Localised,
  type Validity,
} from '@city/domain';
import type { Context } from '../../platform/context.ts';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { decideCase, readNote, type Decision } from '../cases/index.ts';
import { selectZoneTariff } from '../zones/index.ts';
import { nextDueDay } from './advance-permits.ts';
import { announce, changeStatus, refundFee } from './change-status.ts';
import { readPermit } from './read-permits.ts';
import { endWait } from './renewals.ts';

const ZONE_RETIRED = {
  en: 'This zone is no longer a paid zone, so there is no permit for it.',
  ar: 'لم تعد هذه المنطقة خاضعة للرسوم، لذلك لا يصدر لها تصريح.',
};

/** Deciding a case takes it too, so every decided permit has been under review. */
async function review(tx: Database, { id, staffId }: Decision, userId: string, now: Date) {
  const permit = await readPermit(tx, { userId, id }, now);
  if (permit.status === 'submitted')
    await changeStatus(tx, id, { status: 'underReview', now, staffId });
  return permit;
}

export function takePermit(context: Context, decision: Decision): Promise<void> {
  const { id, staffId } = decision;
  return decideCase(context, 'permit', decision, async (tx, { userId, now }) => {
    const { status } = await readPermit(tx, { userId, id }, now);
    await changeStatus(tx, id, { status: 'underReview', now, staffId });
    if (status === 'submitted') await announce(tx, { userId, id }, now, 'underReview');
    return { action: 'caseTaken' };
  });
}

async function reject(
  tx: Database,
  { id, staffId }: Decision,
  userId: string,
  note: Localised,
  now: Date,
) {
  await changeStatus(tx, id, { status: 'rejected', now, staffId, note, queue: 'leave' });
  await refundFee(tx, id, now);
  await announce(tx, { userId, id }, now, 'rejected');
  await endWait(tx, id, now);
  return { action: 'permitRejected' } as const;
}

/** An application for a zone that has been retired is rejected instead, and the officer told so. */
export async function approvePermit(
  context: Context,
  decision: Decision & Validity,
): Promise<void> {
  const { id, staffId, validFrom, validTo } = decision;
  let refusal: Refusal | undefined;
  await decideCase(context, 'permit', decision, async (tx, { userId, now }) => {
    const { type, zone, renewalStartsOn } = await review(tx, decision, userId, now);
    const isValidSomewhere =
      isConcession(type) ||
      (zone && (await selectZoneTariff(tx, { zoneId: zone.id, from: now }).executeTakeFirst()));
    refusal = isValidSomewhere ? undefined : new Refusal('permitZoneRetired');
    if (refusal) return reject(tx, decision, userId, ZONE_RETIRED, now);

    if (!isGrantable(decision, renewalStartsOn, now)) throw new Refusal('invalidValidity');

    await changeStatus(
      tx,
      id,
      { status: 'approved', now, staffId, queue: 'leave' },
      { valid_from: validFrom, valid_to: validTo, due_on: nextDueDay(decision, now) },
    );
    const status = permitStatus({ status: 'approved', validFrom, validTo }, now);
    if (status === 'active') await changeStatus(tx, id, { status, now });
    await announce(tx, { userId, id }, now, 'approved');
    await endWait(tx, id, now);
    return {
      action: 'permitApproved',
      details: localise((locale) => formats[locale].dateRange(validFrom, validTo)),
    };
  });
  if (refusal) throw refusal;
}

export function rejectPermit(
  context: Context,
  decision: Decision & { reason: Localised },
): Promise<void> {
  return decideCase(context, 'permit', decision, async (tx, { userId, now }) => {
    const note = readNote(decision.reason);
    await review(tx, decision, userId, now);
    return reject(tx, decision, userId, note, now);
  });
}
