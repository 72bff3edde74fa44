import type { OrderOf } from '@city/contract';
import { isRechargeAmount, RECHARGE_FILS, type AccountKind } from '@city/domain';
import { sql } from 'kysely';
import { compileOnce } from '../../platform/database/compile-once.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { OwnedKey } from '../../platform/database/owners.ts';
import { takeTurn } from '../../platform/database/take-turn.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Product, Sale } from '../payments/index.ts';
import { changeLoad, withdrawLoad } from './change-load.ts';
import { isUnderWay, readLoad, selectAccounts } from './read-accounts.ts';
import { queueTopUp } from './top-ups.ts';

type RechargeOrder = OrderOf<'fareCardRecharge' | 'tollRecharge'>;
type RechargeSale = Sale<'fareCardRecharge'> | Sale<'tollRecharge'>;

const selectAccount = compileOnce((db, params: OwnedKey & { kind: AccountKind }) =>
  selectAccounts(db, params).where('id', '=', params.id).where('kind', '=', params.kind),
);

async function checkOrder(db: Database, userId: string, kind: AccountKind, order: RechargeOrder) {
  const { number } = found((await selectAccount(db, { userId, kind, id: order.accountId }))[0]);
  if (!isRechargeAmount(order.amountFils)) throw new Refusal('invalidRechargeAmount');
  return { kind, number };
}

const selectRoom = compileOnce((db, { id, now }: { id: string; now: Date }) =>
  db
    .selectFrom('linked_accounts as card')
    .select([
      sql<number>`cap_fils`.as('capFils'),
      sql<number>`cap_fils - balance_fils - (select coalesce(sum(amount_fils), 0) from loads
        where loads.kind = card.kind and loads.number = card.number and ${isUnderWay(now)})`.as(
        'roomFils',
      ),
    ])
    .where('id', '=', id)
    .where('cap_fils', 'is not', null),
);

/** Counts everyone's loads for the card. Their buyers take turns under a lock on its number. */
async function checkCap(db: Database, tagId: string, order: RechargeOrder, now: Date) {
  await takeTurn(db, tagId);
  const [room] = await selectRoom(db, { id: order.accountId, now });
  if (!room || order.amountFils <= room.roomFils) return;
  const wholeSteps = room.roomFils - (room.roomFils % RECHARGE_FILS.step);
  const availableFils = isRechargeAmount(wholeSteps) ? wholeSteps : 0;
  throw new Refusal('balanceCapReached', { capFils: room.capFils, availableFils });
}

const loadSteps = {
  async hold(tx: Database, { item, ...sale }: RechargeSale) {
    await tx
      .insertInto('loads')
      .values({
        id: sale.transactionId,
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

  async release(tx: Database, { transactionId }: RechargeSale) {
    await tx
      .deleteFrom('loads')
      .where('id', '=', transactionId)
      .where('paid_at', 'is', null)
      .execute();
  },

  async deliver(tx: Database, { transactionId: id, userId, item }: RechargeSale, now: Date) {
    if (!(await changeLoad(tx, id, { status: 'held' }, { status: 'pending', paid_at: now })))
      return undefined;
    if (item.method === 'number') await queueTopUp(tx, { id, userId }, now);
    return id;
  },

  isFinal: async (db: Database, { transactionId: id, userId }: RechargeSale) =>
    (await readLoad(db, { id, userId })).status !== 'pending',

  withdraw: (tx: Database, { transactionId }: RechargeSale) =>
    withdrawLoad(tx, transactionId, { status: 'pending' }),
};

export const fareCardProduct: Product<'fareCardRecharge'> = {
  kind: 'recharge',
  service: 'fareCardRecharge',
  ...loadSteps,
  async price(db, userId, order, now) {
    const { product, amountFils, method } = order;
    const card = await checkOrder(db, userId, 'fareCard', order);
    await checkCap(db, card.number, order, now);
    return { amountFils, item: { product, ...card, method } };
  },
};

export const tollProduct: Product<'tollRecharge'> = {
  kind: 'toll',
  service: 'tollRecharge',
  ...loadSteps,
  async price(db, userId, order) {
    const { product, amountFils } = order;
    const account = await checkOrder(db, userId, 'toll', order);
    return { amountFils, item: { product, ...account, method: 'number' } };
  },
};
