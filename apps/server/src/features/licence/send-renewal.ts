import assert from 'node:assert';
import type { Delivery } from '@city/contract';
import { dubaiDate, formats, linkTo, normaliseLine, readMobileNumber } from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { notify } from '../notifications/index.ts';
import { deliverPurchase } from '../payments/index.ts';
import { requireNationalId } from '../profile/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { saveLicence } from './licence-copy.ts';
import { readRenewal } from './read-renewals.ts';

export const renewalOutbox = defineOutbox('licence-renewals', 'registry');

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
    .set({ status: newExpiry ? 'renewed' : 'refused', new_expiry: newExpiry })
    .where((eb) => eb.and({ id, status: 'inProgress' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const renewals = renewalOutbox.deliverBy(async (context: RegistryContext, key) => {
  const { db, registry } = context;
  const { id, userId } = key;
  const { status, delivery } = await readRenewal(db, key);
  if (status !== 'inProgress') return true;

  return deliverPurchase(context, key, {
    async send({ item, createdAt }) {
      assert(item.product === 'licenceRenewal');
      return registry.renewLicence(id, {
        emiratesId: await requireNationalId(context, userId),
        appliedOn: dubaiDate(createdAt),
        paidFils: item.feeFils + item.lateFeeFils,
        delivery: tidy(delivery),
      });
    },
    void: () => registry.voidRenewal(id),
    takeBack: (tx) => conclude(tx, id, null),
    async confirm(tx, { licence }, now) {
      if (!(await conclude(tx, id, licence.expiry))) return;
      await saveLicence(tx, userId, licence, now);
      await notify(tx, {
        userId,
        now,
        link: linkTo('/licence/renewals/:id', { id }),
        text: renewed(licence.expiry),
      });
    },
  });
});
