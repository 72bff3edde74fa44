import assert from 'node:assert';
import type { Delivery } from '@city/contract';
import {
  addMs,
  dubaiDate,
  formats,
  MINUTE_MS,
  normaliseLine,
  readMobileNumber,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { inUserTransaction } from '../../platform/database/user-transaction.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import { amongFirst, workThrough } from '../../platform/jobs/sweeps.ts';
import { unlessOutage } from '../../platform/outside-service.ts';
import { notify } from '../notifications/index.ts';
import { readPurchase, refundUndeliverable } from '../payments/index.ts';
import { requireNationalId } from '../profile/index.ts';
import type { LicenceContext } from './context.ts';
import { saveLicence } from './licence-copy.ts';
import { readRenewal } from './read-renewals.ts';

export const RETRY_MS = MINUTE_MS;

export const renewalJob = defineJob<OwnedKey>('renew-licence');

const renewed = (expiry: string) => ({
  en: { title: 'Your licence is renewed', body: `It is valid until ${formats.en.date(expiry)}.` },
  ar: { title: 'تم تجديد رخصتك', body: `الرخصة سارية حتى ${formats.ar.date(expiry)}.` },
});

function tidy(delivery: Delivery): Delivery {
  if (delivery.method !== 'courier') return delivery;
  const { method, address, mobile } = delivery;
  return { method, address: normaliseLine(address), mobile: readMobileNumber(mobile) ?? mobile };
}

/** With no new expiry it was refused. False, changing nothing, unless it was still in progress. */
async function conclude(tx: Database, id: string, newExpiry: string | null): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('licence_renewals')
    .set({ status: newExpiry ? 'renewed' : 'refused', new_expiry: newExpiry, next_check_at: null })
    .where((eb) => eb.and({ id, status: 'inProgress' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Sends the renewal, or asks after it: to the registry these are one call. */
export async function sendRenewal(context: LicenceContext, key: OwnedKey): Promise<void> {
  const { db, clock, log, registry } = context;
  const { id, userId } = key;
  const { status, delivery } = await readRenewal(db, key);
  if (status !== 'inProgress') return;

  const { item, createdAt, refundReason } = await readPurchase(context, userId, id);
  assert(item.product === 'licenceRenewal');
  const request = {
    emiratesId: await requireNationalId(context, userId),
    appliedOn: dubaiDate(createdAt),
    paidFils: item.feeFils + item.lateFeeFils,
    delivery: tidy(delivery),
  };
  // The payment may have been returned in the acquirer's portal meanwhile.
  const answer = await unlessOutage(
    log,
    refundReason ? registry.voidRenewal(id) : registry.renewLicence(id, request),
  );
  if (answer?.state === 'refused')
    await refundUndeliverable(context, { transactionId: id, userId }, (tx) =>
      conclude(tx, id, null),
    );
  if (answer?.state !== 'renewed') return;

  await inUserTransaction(db, userId, async (tx) => {
    const { expiry } = answer.licence;
    if (!(await conclude(tx, id, expiry))) return;
    const now = clock.now();
    await saveLicence(tx, userId, answer.licence, now);
    await notify(tx, { userId, now, link: `/licence/renewals/${id}`, text: renewed(expiry) });
  });
}

export function retryRenewals(context: LicenceContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const due = db.selectFrom('licence_renewals').select('id').where('next_check_at', '<=', now);
  const claim = db
    .updateTable('licence_renewals')
    .set({ next_check_at: addMs(now, RETRY_MS) })
    .where('id', '=', amongFirst(due))
    .returning(['id', 'user_id as userId']);
  return workThrough(claim, (key) => sendRenewal(context, key));
}
