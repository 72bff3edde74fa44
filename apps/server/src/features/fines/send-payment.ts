import assert from 'node:assert';
import { fineTotalFils, linkTo } from '@city/domain';
import type { Database, Tables } from '../../platform/database/connection.ts';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { notify } from '../notifications/index.ts';
import { deliverPurchase, isRefunded } from '../payments/index.ts';
import { refreshSoon, type RegistryContext } from '../registry/index.ts';
import { advanceSoon, saveFines } from './fine-copies.ts';
import { updateFine } from './lock-fine.ts';
import { notTakenNews } from './news.ts';

type Status = Tables['fine_payments']['status'];

export const paymentOutbox = defineOutbox('fine-payments', 'registry');

/** False, changing nothing, unless it had the former status. */
export async function movePayment(tx: Database, id: string, from: Status, to: Status) {
  const { numUpdatedRows } = await tx
    .updateTable('fine_payments')
    .set({ status: to })
    .where((eb) => eb.and({ id, status: from }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const payments = paymentOutbox.deliverBy(async (context: RegistryContext, key) => {
  const { db, clock, registry } = context;
  const { id, userId } = key;
  const fine = await db
    .selectFrom('fine_payments as payment')
    .innerJoin('fines', 'fines.id', 'fine_id')
    .select(['fines.id', 'details'])
    .where((eb) => eb.and({ 'payment.id': id, 'payment.status': 'sending' }))
    .executeTakeFirst();
  if (!fine) return true;

  return deliverPurchase(context, key, {
    send({ item }) {
      assert(item.product === 'fine');
      return registry.payFine(id, { number: item.number, paidFils: fineTotalFils(item) });
    },
    void: () => registry.voidFinePayment(id),

    async takeBack(tx) {
      if (!(await movePayment(tx, id, 'sending', 'returned'))) return false;
      const now = clock.now();
      await refreshSoon(tx, [userId], now);
      if (!(await isRefunded({ ...context, db: tx }, userId, id))) {
        const link = linkTo('/fines/:id', { id: fine.id });
        await notify(tx, { userId, now, link, text: notTakenNews(fine.details) });
      }
      return true;
    },

    async confirm(tx, answer, now) {
      await saveFines(tx, [answer.fine], now);
      await movePayment(tx, id, 'sending', 'paid');
      // A cancellation that came while this was in doubt had nothing to refund yet.
      await updateFine(tx, fine.id).set({ due_at: now, was_paid_elsewhere: false }).execute();
      await advanceSoon(tx);
    },
  });
});
