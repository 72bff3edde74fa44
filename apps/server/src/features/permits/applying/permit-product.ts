import { formats, isPermitOver, PERMIT_NAMES, plateFact, zoneFact } from '@city/domain';
import { itemTexts, type Product } from '../../payments/index.ts';
import { endPermit } from '../cancel-permit.ts';
import { readPermit } from '../read-permits.ts';
import { priceDraft, submitDraft } from './submit-permit.ts';

/** What the fee buys is the submission. The types that need the registry's word have no fee. */
export const permitProduct: Product<'permit'> = {
  kind: 'permit',
  service: 'applyForPermit',

  subjectOf: ({ plate, zone }) => ({ plate, zoneId: zone.id }),
  describe({ type, zone, plate, termMonths }, locale) {
    const [t, { months }] = [itemTexts[locale], formats[locale]];
    return {
      title: PERMIT_NAMES[type][locale],
      facts: [
        zoneFact(t.zone, zone.id, locale),
        plateFact(t.vehicle, plate, locale),
        [t.duration, months(termMonths)],
      ],
    };
  },

  price: (db, userId, { permitId, shown }, now) =>
    priceDraft(db, { userId, id: permitId, shown }, now),

  async hold(tx, { order, lineId, heldUntil }) {
    await tx
      .updateTable('permits')
      .set({ line_id: lineId, held_until: heldUntil })
      .where('id', '=', order.permitId)
      .execute();
  },

  async release(tx, { order, lineId }) {
    await tx
      .updateTable('permits')
      .set({ held_until: null })
      .where((eb) => eb.and({ id: order.permitId, line_id: lineId }))
      .execute();
  },

  async deliver(tx, { userId, order, item }, now) {
    await submitDraft(tx, { userId, id: order.permitId }, item, now);
    return { id: order.permitId };
  },

  async withdraw(tx, { userId }, id, now) {
    const { status } = await readPermit(tx, { userId, id }, now);
    if (!isPermitOver(status)) await endPermit(tx, { userId, id }, status, now);
    return true;
  },
};
