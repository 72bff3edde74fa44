import {
  defineTexts,
  fineTotalFils,
  formats,
  isCancelled,
  plateFact,
  type Fact,
} from '@city/domain';
import type { Database } from '../../platform/database/connection.ts';
import { Refusal } from '../../platform/refusal.ts';
import { heldByLine, itemTexts, type Product } from '../payments/index.ts';
import { refreshFines } from './fine-copies.ts';
import { readFine } from './read-fines.ts';
import { movePayment, paymentOutbox } from './send-payment.ts';

const texts = defineTexts({
  en: { fine: 'Fine', number: 'Fine number', offence: 'For', issued: 'Issued', fees: 'Fees' },
  ar: {
    fine: 'مخالفة',
    number: 'رقم المخالفة',
    offence: 'السبب',
    issued: 'تاريخ التحرير',
    fees: 'الرسوم',
  },
});

const findHold = (db: Database, userId: string, fineId: string, now: Date) =>
  db
    .selectFrom('fine_payments')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, fine_id: fineId, status: 'held' }))
    .where('held_until', '>', now)
    .executeTakeFirst();

export const fineProduct: Product<'fine'> = {
  kind: 'fine',
  service: 'fines',
  isIndivisible: true,
  subjectOf: ({ plate }) => ({ plate }),

  describe({ number, description, plate, issuedAt, amountFils, feesFils }, locale) {
    const [t, { code, dateTime, money }] = [texts[locale], formats[locale]];
    const amounts: Fact[] = [
      [t.fine, money(amountFils)],
      [t.fees, money(feesFils)],
    ];
    return {
      title: t.fine,
      facts: [
        [t.offence, description[locale]],
        plateFact(itemTexts[locale].vehicle, plate, locale),
      ],
      particulars: [
        [t.number, code(number)],
        [t.issued, dateTime(issuedAt)],
        ...(feesFils > 0 ? amounts : []),
      ],
    };
  },

  // Nothing is paid on an old copy's word.
  beforePricing: async (context, userId) => {
    if (!(await refreshFines(context, userId))) throw new Refusal('registryUnavailable');
  },

  async price(db, userId, { product, fineId }, now) {
    const fine = await readFine(db, { userId, id: fineId });
    if (isCancelled(fine)) throw new Refusal('fineCancelled');
    if (fine.status !== 'unpaid') throw new Refusal('fineAlreadyPaid');
    const hold = await findHold(db, userId, fine.id, now);
    if (hold) throw await heldByLine(db, { userId, id: hold.id });
    const { number, description, plate, issuedAt, amountFils, feesFils } = fine;
    return {
      amountFils: fineTotalFils(fine),
      item: { product, number, description, plate, issuedAt, amountFils, feesFils },
    };
  },

  async hold(tx, { lineId: id, userId, order, item, heldUntil }) {
    await tx
      .insertInto('fine_payments')
      .values({
        id,
        user_id: userId,
        fine_id: order.fineId,
        fine_number: item.number,
        status: 'held',
        held_until: heldUntil,
      })
      .execute();
  },

  async release(tx, { lineId: id }) {
    await tx
      .deleteFrom('fine_payments')
      .where((eb) => eb.and({ id, status: 'held' }))
      .execute();
  },

  // The registry says whether it was still owed. If not, this line alone is refunded.
  async deliver(tx, { lineId: id, userId, order }, now) {
    if (!(await movePayment(tx, id, 'held', 'sending'))) return undefined;
    await paymentOutbox.enqueue(tx, { id, userId }, now);
    return { id: order.fineId };
  },

  // Only the registry's word that the fine is cancelled gives the money back.
  isFinal: async () => true,
  withdraw: async () => false,
};
