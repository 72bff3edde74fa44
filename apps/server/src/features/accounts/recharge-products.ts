import type { OrderOf } from '@city/contract';
import {
  defineTexts,
  formatAccountNumber,
  formats,
  isRechargeAmount,
  type AccountKind,
  type Locale,
} from '@city/domain';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { heldByLine, type ItemDescription, type Product, type Sale } from '../payments/index.ts';
import { changeLoad, withdrawLoad } from './change-load.ts';
import { checkCap } from './check-cap.ts';
import { readLoad, selectAccounts } from './read-accounts.ts';
import { queueTopUp } from './top-ups.ts';

const texts = defineTexts({
  en: {
    fareCardRecharge: 'nol recharge',
    tollRecharge: 'Salik recharge',
    accountNumbers: { fareCard: 'Card number', toll: 'Account number' },
  },
  ar: {
    fareCardRecharge: 'تعبئة نول',
    tollRecharge: 'تعبئة سالك',
    accountNumbers: { fareCard: 'رقم البطاقة', toll: 'رقم الحساب' },
  },
});

type RechargeOrder = OrderOf<'fareCardRecharge' | 'tollRecharge'>;
type RechargeSale = Sale<'fareCardRecharge'> | Sale<'tollRecharge'>;

async function checkOrder(
  db: Database,
  userId: string,
  kind: AccountKind,
  order: RechargeOrder,
  now: Date,
) {
  const { number } = found(
    await selectAccounts(db, { userId })
      .where('id', '=', order.accountId)
      .where('kind', '=', kind)
      .executeTakeFirst(),
  );
  if (!isRechargeAmount(order.amountFils)) throw new Refusal('invalidRechargeAmount');
  const twin = await db
    .selectFrom('loads')
    .select('id')
    .where((eb) => eb.and({ user_id: userId, kind, number, amount_fils: order.amountFils }))
    .where(sql<boolean>`status = 'held' and held_until > ${now}`)
    .executeTakeFirst();
  if (twin) throw await heldByLine(db, { userId, id: twin.id });
  return { kind, number };
}

const loadSteps = {
  isIndivisible: true as const,
  describe: ({ product, kind, number }: RechargeSale['item'], locale: Locale): ItemDescription => ({
    title: texts[locale][product],
    facts: [
      [texts[locale].accountNumbers[kind], formats[locale].code(formatAccountNumber(number))],
    ],
  }),
  async hold(tx: Database, { item, ...sale }: RechargeSale) {
    await tx
      .insertInto('loads')
      .values({
        id: sale.lineId,
        user_id: sale.userId,
        kind: item.kind,
        number: item.number,
        method: item.method,
        amount_fils: sale.amountFils,
        status: 'held',
        held_until: sale.heldUntil,
      })
      .execute();
  },

  async release(tx: Database, { lineId }: RechargeSale) {
    await tx.deleteFrom('loads').where('id', '=', lineId).where('paid_at', 'is', null).execute();
  },

  async deliver(tx: Database, { lineId: id, userId, item }: RechargeSale, now: Date) {
    if (!(await changeLoad(tx, id, { status: 'held' }, { status: 'pending', paid_at: now })))
      return undefined;
    if (item.method === 'number') await queueTopUp(tx, item.kind, { id, userId }, now);
    return { id };
  },

  isFinal: async (db: Database, { lineId: id, userId }: RechargeSale) =>
    (await readLoad(db, { id, userId })).status !== 'pending',

  withdraw: (tx: Database, { lineId }: RechargeSale) =>
    withdrawLoad(tx, lineId, { status: 'pending' }),
};

export const fareCardProduct: Product<'fareCardRecharge'> = {
  kind: 'recharge',
  service: 'fareCardRecharge',
  ...loadSteps,
  async price(db, userId, order, now) {
    const { product, amountFils, method } = order;
    const card = await checkOrder(db, userId, 'fareCard', order, now);
    await checkCap(db, { id: order.accountId, ...card }, amountFils, now);
    return { amountFils, item: { product, ...card, method } };
  },
};

export const tollProduct: Product<'tollRecharge'> = {
  kind: 'toll',
  service: 'tollRecharge',
  ...loadSteps,
  async price(db, userId, order, now) {
    const { product, amountFils } = order;
    const account = await checkOrder(db, userId, 'toll', order, now);
    return { amountFils, item: { product, ...account, method: 'number' } };
  },
};
