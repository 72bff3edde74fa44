import type { Localised } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { NOBODY } from '../../platform/database/owners.ts';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { ensureNobody } from '../privacy/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { overtakeCase, referFine } from './disputes/file-case.ts';
import { saveFines } from './fine-copies.ts';
import { updateFine, withFine } from './lock-fine.ts';

const cancellationOutbox = defineOutbox('fine-cancellations', 'registry');

const REFUSED: Localised = {
  en: 'The registry refused to cancel the fine.',
  ar: 'رفض السجل إلغاء المخالفة.',
};

/** It is owed on nobody's behalf, so it goes ahead whether or not the owner has an account. */
export async function orderCancellation(tx: Database, id: string, reason: Localised, now: Date) {
  await updateFine(tx, id).set({ cancel_reason: reason }).execute();
  await overtakeCase(tx, id, now);
  await ensureNobody(tx, now);
  await cancellationOutbox.enqueue(tx, { id, userId: NOBODY }, now);
}

/** The refund and the news follow from the registry's word, as they do when the issuer cancels. */
export const cancellations = cancellationOutbox.deliverBy(
  async (context: RegistryContext, { id }) => {
    const { db, clock, registry } = context;
    const owed = await db
      .selectFrom('fines')
      .select(['number', 'cancel_reason as reason'])
      .where('id', '=', id)
      .where('status', '<>', 'cancelled')
      .executeTakeFirst();
    if (!owed?.reason) return true;

    const answer = await registry.cancelFine(owed.number, owed.reason);
    if (answer.state === 'cancelled') await saveFines(db, [answer.fine], clock.now());
    if (answer.state === 'refused') {
      await withFine(context, id, async (tx, fine, now) => {
        await updateFine(tx, id).set({ cancel_reason: null, due_at: now }).execute();
        await referFine(tx, fine, { ground: 'cancellationRefused', note: REFUSED, now });
      });
    }
    return answer.state !== 'waiting';
  },
);
